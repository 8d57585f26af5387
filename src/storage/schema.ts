import { index, integer, real, sqliteTable, text } from 'drizzle-orm/sqlite-core';

import type { ExportState, Speed } from '@/domain/capture';
import { DEFAULT_CAPTURE_SETTINGS, type CaptureType } from '@/domain/captureSettings';
import type { EffectSettings } from '@/domain/effects';
import { FREE_ENTITLEMENT, type ProductId } from '@/domain/entitlement';
import type { AnalyticsEvent } from '@/domain/eventSchema';
import { FULL_FRAMING, type Size } from '@/domain/geometry';
import type { Tilt, TiltSample } from '@/domain/tilt';
import type { TrackingSnapshot } from '@/domain/trackingSnapshot';
import type { ZoomSample } from '@/domain/zoom';

import { defineJsonColumn } from './defineJsonColumn';

const defineBooleanColumn = () => integer({ mode: 'boolean' }).notNull();

/** Records the intent before a capture's files change, so that a launch can complete the change. */
type StorageState = 'adding' | 'stored' | 'deleting';

export const captures = sqliteTable(
  'captures',
  {
    id: text().primaryKey(),
    storageState: text().$type<StorageState>().notNull(),
    type: text().$type<CaptureType>().notNull(),
    createdAt: text().notNull(),
    thumbUri: text(),
    durationMs: integer(),
    exportState: text().$type<ExportState>().notNull(),
    lastExportUri: text(),
    lastExportKey: text(),
    sourceUri: text().notNull(),
    sourceType: text().$type<CaptureType>().notNull(),
    // No value can replace a damaged one, so only `getCapture` may read it.
    sourceSize: text({ mode: 'json' }).$type<Size>().notNull(),
    hasAudio: defineBooleanColumn(),
    cropRect: defineJsonColumn(FULL_FRAMING.cropRect).notNull(),
    isMirrored: defineBooleanColumn(),
    settings: defineJsonColumn(DEFAULT_CAPTURE_SETTINGS).notNull(),
    editedEffect: defineJsonColumn<EffectSettings | null>(null),
    editedTilt: defineJsonColumn<Tilt | null>(null),
    trimStartMs: integer().notNull(),
    trimEndMs: integer().notNull(),
    speed: real().$type<Speed>().notNull(),
    animationStartMs: real().notNull(),
    randomSeed: integer().notNull(),
    // The large columns come last: SQLite reads a row's overflow pages in column order.
    zoomSamples: defineJsonColumn<ZoomSample[]>([]).notNull(),
    tiltSamples: defineJsonColumn<TiltSample[]>([]).notNull(),
    trackingSnapshot: defineJsonColumn<TrackingSnapshot | null>(null),
  },
  (table) => [
    index('captures_by_creation').on(table.storageState, table.createdAt, table.id),
    index('captures_by_export_state').on(table.exportState),
  ],
);

/** Has exactly one row. */
export const appPrefs = sqliteTable('app_prefs', {
  installId: text().primaryKey(),
  analyticsEnabled: defineBooleanColumn(),
  onboardingDone: defineBooleanColumn(),
  saveOriginal: defineBooleanColumn(),
  captureSettings: defineJsonColumn(DEFAULT_CAPTURE_SETTINGS).notNull(),
  entitlement: defineJsonColumn(FREE_ENTITLEMENT).notNull(),
  reportedProductId: text().$type<ProductId>(),
});

/** Analytics events that the server has not acknowledged. */
export const queuedEvents = sqliteTable('queued_events', {
  sequenceNumber: integer().primaryKey(),
  id: text().notNull(),
  event: text({ mode: 'json' }).$type<AnalyticsEvent>().notNull(),
});
