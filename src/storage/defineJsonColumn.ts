import {
  customType,
  type ConvertCustomConfig,
  type SQLiteCustomColumnBuilder,
} from 'drizzle-orm/sqlite-core';

type JsonValues<T> = { data: T; driverData: string };
type JsonColumn<T> = SQLiteCustomColumnBuilder<ConvertCustomConfig<'', JsonValues<T>>>;

/**
 * A column that holds a JSON object or array. Any other content reads as `fallback`, so that one
 * damaged value cannot fail the launch or a query of many rows.
 */
export function defineJsonColumn<T extends object | null>(fallback: T): JsonColumn<T> {
  return customType<JsonValues<T>>({
    dataType: () => 'text',
    toDriver: (value) => JSON.stringify(value),
    fromDriver(json) {
      try {
        const value: unknown = JSON.parse(json);
        return value instanceof Object ? (value as T) : fallback;
      } catch {
        return fallback;
      }
    },
  })();
}
