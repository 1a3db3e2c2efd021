import type { Database } from '../database/database';
import { getFirstRow } from '../database/statements';

export interface TrackingEvent {
  /** Epoch milliseconds. */
  time: number;
  description: string;
}

export interface TrackingReply {
  /** The provider's code or name for the carrier; empty if it reports none. */
  carrier: string;
  events: TrackingEvent[];
}

/** A stored reply. Its events are newest first. */
export interface TrackingHistory extends TrackingReply {
  fetchedAt: number;
}

/** Returns null for a number that has never had a reply. */
export async function readTrackingHistory(
  database: Database,
  trackingNumber: string,
): Promise<TrackingHistory | null> {
  const row = await database.read((executor) =>
    getFirstRow<{ carrier: string; fetchedAt: number; events: string }>(
      executor,
      `SELECT carrier, fetched_at AS fetchedAt, events FROM tracking_histories
       WHERE tracking_number = ?`,
      [trackingNumber],
    ),
  );
  return row && { ...row, events: JSON.parse(row.events) as TrackingEvent[] };
}

/** Replaces the stored history, except that a reply without events never erases stored events. */
export async function saveTrackingReply(
  database: Database,
  trackingNumber: string,
  reply: TrackingReply,
): Promise<void> {
  const events = [...reply.events].sort((first, second) => second.time - first.time);
  await database.write(
    (executor) =>
      executor.runAsync(
        `INSERT INTO tracking_histories (tracking_number, carrier, fetched_at, events)
         VALUES (?, ?, ?, ?)
         ON CONFLICT DO UPDATE
           SET carrier = excluded.carrier, fetched_at = excluded.fetched_at, events = excluded.events
           WHERE excluded.events <> '[]' OR events = '[]'`,
        [trackingNumber, reply.carrier, Date.now(), JSON.stringify(events)],
      ),
    { countsAsChange: false },
  );
}
