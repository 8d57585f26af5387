import { sql } from 'drizzle-orm';
import type { QueryResult } from 'pg';

import type { Database } from '../database/connection.ts';

const QUERIES_BY_TITLE = {
  'Daily active installs': sql`
    SELECT date, count(DISTINCT install_id) AS installs
    FROM recent_events GROUP BY date ORDER BY date`,

  'Top looks': sql`
    SELECT properties->>'lookId' AS look, count(*) AS selections,
      count(DISTINCT install_id) AS installs
    FROM recent_events WHERE name = 'look_selected'
    GROUP BY look ORDER BY selections DESC, look LIMIT 10`,

  'Export results': sql`
    SELECT properties->>'type' AS type, properties->>'result' AS result, count(*) AS exports
    FROM recent_events WHERE name = 'export' GROUP BY type, result ORDER BY type, result`,

  'Paywall conversion': sql`
    SELECT *, round(100.0 * purchasers / nullif(viewers, 0), 1) || '%' AS conversion
    FROM (
      SELECT paywall_variant AS variant,
        count(DISTINCT install_id) FILTER (WHERE name = 'paywall_view') AS viewers,
        count(DISTINCT install_id) FILTER (WHERE name = 'purchase') AS purchasers
      FROM recent_events WHERE name IN ('paywall_view', 'purchase') GROUP BY variant
    ) AS install_counts
    ORDER BY variant`,
};

function formatTable({ fields, rows }: QueryResult): string {
  if (rows.length === 0) return 'No events';
  const columns = fields.map(({ name }) => {
    const cells = [name, ...rows.map((row) => String(row[name] ?? '-'))];
    const width = Math.max(...cells.map((cell) => cell.length));
    return cells.map((cell) => cell.padEnd(width));
  });
  const lines = columns[0].map((_, index) => columns.map((cells) => cells[index]).join('  '));
  return lines.map((line) => line.trimEnd()).join('\n');
}

/** Covers the last `dayCount` UTC days, today included. */
export async function createUsageReport(database: Database, dayCount: number): Promise<string> {
  // A queued event arrives late. One dated after its arrival comes from a wrong clock.
  const recentEventsSql = sql`
    SELECT * FROM (
      SELECT *, (least(occurred_at, received_at) AT TIME ZONE 'UTC')::date AS date FROM events
    ) AS dated_events
    WHERE date > (now() AT TIME ZONE 'UTC')::date - ${dayCount}::integer`;

  const sections = [];
  for (const [title, query] of Object.entries(QUERIES_BY_TITLE)) {
    const result = await database.execute(sql`WITH recent_events AS (${recentEventsSql}) ${query}`);
    sections.push(`${title}\n${formatTable(result)}`);
  }
  return sections.join('\n\n');
}
