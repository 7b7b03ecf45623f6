import { compiledOnce, placeholders } from '../database/compiledOnce.js';

// The queries that every op makes.

const matching =
  (...names) =>
  (where) =>
    where.and(placeholders(...names));
const IN_TIMETABLE = ['groupId', 'timetableId'];

/**
 * Holds groups' rows until the transaction ends, so that their ops and changes of members happen one
 * at a time. An update that changes nothing is the lock that both databases have.
 */
export const lockGroups = (db) =>
  db.updateTable('familyGroups').set((row) => ({ name: row.ref('name') }));

export const lockOwnGroup = compiledOnce((db) =>
  lockGroups(db)
    .where('id', '=', db.selectFrom('members').select('groupId').where(matching('uid')))
    .returning(['id', 'timetableId']),
);

/** A row for each live session of each member, and one with no token for a member who has none. */
export const memberSessions = compiledOnce((db) =>
  db
    .selectFrom('members')
    .leftJoin('sessions', (join) =>
      join.onRef('sessions.uid', '=', 'members.uid').on('expiresAt', '>', ':now'),
    )
    .select(['members.uid', 'tokenHash'])
    .where(matching('groupId')),
);

export const selectTimetable = compiledOnce((db) =>
  db.selectFrom('sharedTimetables').selectAll().where(matching('groupId', 'id')),
);

export const saveTimetable = compiledOnce((db) =>
  db
    .updateTable('sharedTimetables')
    .set(placeholders('revision', 'format', 'fields', 'eventCount', 'eventBytes'))
    .where(matching('groupId', 'id')),
);

export const selectEvent = compiledOnce((db) =>
  db
    .selectFrom('sharedEvents')
    .select(['fields', 'bytes'])
    .where(matching(...IN_TIMETABLE, 'id')),
);

export const saveEvent = compiledOnce((db) => {
  const changed = placeholders('revision', 'bytes', 'fields');
  return db
    .insertInto('sharedEvents')
    .values({ ...placeholders(...IN_TIMETABLE, 'id'), ...changed })
    .onConflict((conflict) => conflict.columns([...IN_TIMETABLE, 'id']).doUpdateSet(changed));
});

export const selectOp = compiledOnce((db) =>
  db
    .selectFrom('appliedOps')
    .select('opId')
    .where(matching(...IN_TIMETABLE, 'uid', 'opId')),
);

export const insertOp = compiledOnce((db) =>
  db
    .insertInto('appliedOps')
    .values(placeholders(...IN_TIMETABLE, 'revision', 'uid', 'opId', 'expiresAt', 'summary')),
);
