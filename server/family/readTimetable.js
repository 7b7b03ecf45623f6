import { notMember } from './groups.js';
import { eventOf, fieldsOf } from './stampedFields.js';

/** The revision is read first, so the events are at least that new. */
export async function readTimetable(db, groupId) {
  const findGroup = () =>
    db
      .selectFrom('familyGroups')
      .selectAll()
      .where('id', '=', groupId)
      .executeTakeFirstOrThrow(notMember);
  const group = await findGroup();
  const rows = await db
    .selectFrom('sharedEvents')
    .select(['id', 'record'])
    .where('groupId', '=', groupId)
    .where('record', 'is not', null)
    .orderBy('id')
    .execute();
  // A group deleted just now would read as empty, and that is the copy that the member would keep.
  await findGroup();
  return {
    id: group.timetableId,
    ...fieldsOf(JSON.parse(group.timetable)),
    familyGroupId: groupId,
    createdAt: group.createdAt,
    deleted: false,
    revision: group.revision,
    events: rows.map(({ id, record }) => eventOf(id, JSON.parse(record), group)),
  };
}
