import { sql } from 'kysely';
import { groupBy } from '#core';
import { daysFromNow } from '../database/expiry.js';
import { OP_MEMORY_DAYS } from './opLog.js';

const MOST_CHANGES = 30;
const RECENT_DAYS = 30;
/** Enough to restore every event of a full timetable. */
const MOST_CHARACTERS = 2_000_000;

/**
 * The latest Summaries of these timetables, newest first. The ops of one edit share a stamp, and are
 * listed as one change with their `count`.
 */
export async function recentChanges(db, groupId, timetables) {
  if (timetables.length === 0) return [];
  const timetableIds = timetables.map(({ id }) => id);
  const newestFirst = sql`order by expires_at desc, revision desc rows unbounded preceding`;
  const recent = db
    .selectFrom('appliedOps')
    .select(['timetableId', 'uid', 'summary'])
    .select(sql`sum(length(summary)) over (${newestFirst})`.as('characters'))
    .where('groupId', '=', groupId)
    .where('timetableId', 'in', timetableIds)
    .where('summary', 'is not', null)
    .where('expiresAt', '>', daysFromNow(OP_MEMORY_DAYS - RECENT_DAYS));
  const rows = await db
    .selectFrom(recent.as('recent'))
    .innerJoin('accounts', 'accounts.uid', 'recent.uid')
    .select(['timetableId', 'recent.uid', 'username', 'summary'])
    .where('characters', '<=', MOST_CHARACTERS)
    .orderBy('characters')
    .execute();

  const summaries = rows.map(({ summary, ...row }) => ({ ...row, ...JSON.parse(summary) }));
  const edits = groupBy(summaries, (op) => `${op.timetableId} ${op.uid} ${op.stamp} ${op.kind}`);
  return [...edits].slice(0, MOST_CHANGES).map(([id, ops]) => {
    const { stamp, event, ...first } = ops.at(-1);
    const titles = new Set(ops.map(({ title }) => title));
    const events = event && ops.map((op) => op.event);
    return { id, ...first, count: ops.length, hasOneTitle: titles.size === 1, events };
  });
}
