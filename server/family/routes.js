import { z } from 'zod';
import { LIMITS, syncIdSchema, timetableFieldSchemas, timetableSchema } from '#core';
import { signedIn } from '../accounts/sessions.js';
import { eraseDeleted } from '../database/openDatabase.js';
import { Refusal, checked, notFound } from '../http/errors.js';
import { PER_ADDRESS, limitGuesses } from '../http/guesses.js';
import { readsFormat } from './formats.js';
import {
  checkInvite,
  createGroup,
  dropMember,
  groupOfMember,
  joinGroup,
  regenerateInvite,
  shareTimetable,
  withdrawTimetable,
} from './groups.js';
import { recentChanges } from './recentChanges.js';
import { notMember, notOwner } from './refusals.js';
import { readTimetable } from './timetables.js';

function hasUsableIds({ id, events }) {
  const ids = [id, ...events.map((event) => event.id)].filter((each) => each !== undefined);
  return new Set(ids).size === ids.length && z.array(syncIdSchema).safeParse(ids).success;
}

// PostgreSQL's text cannot hold a NUL. A timetable's own text is stored as JSON, which escapes it.
const withoutNul = (text) => text.replaceAll('\0', '\ufffd');

const SHARE = z.object({
  timetable: timetableSchema.refine(hasUsableIds, 'ids must be short and differ'),
});
const CREATE = z.object({ name: timetableFieldSchemas.name.transform(withoutNul), ...SHARE.shape });
const TIMETABLE = z.object({
  timetableId: syncIdSchema.optional(),
  since: z.coerce.number().pipe(z.int32().nonnegative()).optional(),
});
const INVITE = z.object({ inviteCode: z.string().max(100).transform(withoutNul) });

async function hasPurchased({ session }) {
  if (!session.purchaseId) throw new Refusal(403, 'purchaseNeeded', 'A group needs the purchase.');
}

export default async function familyRoutes(server) {
  const { db, sockets } = server;
  const guess = limitGuesses(server);
  server.addHook('onRequest', signedIn);

  /** A group that does not exist is refused like someone else's. */
  async function joinedGroup({ session, params }) {
    const group = await groupOfMember(db, session.uid);
    if (group?.id !== params.id) throw notMember();
    return group;
  }

  async function ownedGroup(request) {
    const group = await joinedGroup(request);
    if (group.ownerUid !== request.session.uid) throw notOwner();
    return group;
  }

  function announced(group) {
    sockets.groupChanged(group);
    return group;
  }

  const creating = { config: PER_ADDRESS, bodyLimit: LIMITS.fileBytes, onRequest: hasPurchased };
  server.post('/groups', creating, async ({ session, body }) =>
    announced(await createGroup(db, session.uid, checked(CREATE, body))),
  );

  server.post('/groups/check-invite', { config: PER_ADDRESS }, async ({ session, body }, reply) => {
    const { inviteCode } = checked(INVITE, body);
    await guess(reply, session.uid, () => checkInvite(db, inviteCode));
    return {};
  });

  server.post('/groups/join', { config: PER_ADDRESS }, async ({ session, body }, reply) => {
    const { inviteCode } = checked(INVITE, body);
    return announced(await guess(reply, session.uid, () => joinGroup(db, session.uid, inviteCode)));
  });

  async function getTimetable(request) {
    const { params, query, session } = request;
    const group = await joinedGroup(request);
    const wanted = checked(TIMETABLE, { ...query, ...params });
    return readTimetable(db, group, { ...wanted, format: session.format });
  }
  server.get('/groups/:id/timetable', getTimetable);
  server.get('/groups/:id/timetables/:timetableId', getTimetable);

  const sharing = {
    ...creating,
    onRequest: [async (request) => void (await ownedGroup(request)), hasPurchased],
  };
  server.post('/groups/:id/timetables', sharing, async (request) => {
    await shareTimetable(db, request.params.id, checked(SHARE, request.body).timetable);
    return announced(await ownedGroup(request));
  });

  server.delete('/groups/:id/timetables/:timetableId', async (request) => {
    const { id } = await ownedGroup(request);
    await withdrawTimetable(db, id, checked(TIMETABLE, request.params).timetableId);
    return announced(await ownedGroup(request));
  });

  server.get('/groups/:id/changes', async (request) => {
    const { id, timetables } = await joinedGroup(request);
    const readable = timetables.filter((each) => readsFormat(request.session.format, each));
    return { changes: await recentChanges(db, id, readable) };
  });

  server.post('/groups/:id/regenerate', async (request) => {
    await regenerateInvite(db, (await ownedGroup(request)).id);
    return announced(await ownedGroup(request));
  });

  server.delete('/groups/:id/members/:uid', async (request) => {
    const { uid } = request.params;
    const isRemoved = uid !== request.session.uid;
    const group = await (isRemoved ? ownedGroup : joinedGroup)(request);
    if (uid === group.ownerUid) {
      throw new Refusal(409, 'ownerCannotLeave', 'The owner deletes the group instead.');
    }
    if (!group.memberUids.includes(uid)) throw notFound();
    await dropMember(db, group.id, uid, { isRemoved });
    sockets.disconnectAccounts([uid]);
    announced(group);
    return isRemoved ? ownedGroup(request) : {};
  });

  server.delete('/groups/:id', async (request) => {
    const { id, memberUids } = await ownedGroup(request);
    await db.deleteFrom('familyGroups').where('id', '=', id).execute();
    sockets.disconnectAccounts(memberUids);
    await eraseDeleted(server);
    return {};
  });
}
