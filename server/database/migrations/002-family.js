import { sql } from 'kysely';

const key = (column) => column.primaryKey();
const required = (column) => column.notNull();
const unique = (column) => column.notNull().unique();
const partOf = (target) => (column) => column.notNull().references(target).onDelete('cascade');

async function accounts({ schema }) {
  await schema
    .createTable('accounts')
    .addColumn('uid', 'text', key)
    .addColumn('username', 'text', required)
    .addColumn('usernameKey', 'text', unique)
    .addColumn('passwordHash', 'text', required)
    .addColumn('recoveryHash', 'text', required)
    .addColumn('purchaseId', 'text')
    .execute();
  await schema
    .createTable('sessions')
    .addColumn('tokenHash', 'text', key)
    .addColumn('uid', 'text', partOf('accounts.uid'))
    .addColumn('expiresAt', 'text', required)
    .execute();
  await schema.createIndex('sessionsByUid').on('sessions').column('uid').execute();
  await schema
    .alterTable('photoUsage')
    .addColumn('merged', 'integer', (column) => column.notNull().defaultTo(0))
    .execute();
}

async function groups({ schema }) {
  await schema
    .createTable('familyGroups')
    .addColumn('id', 'text', key)
    .addColumn('ownerUid', 'text', (column) => partOf('accounts.uid')(column).unique())
    .addColumn('name', 'text', required)
    .addColumn('inviteCode', 'text', unique)
    .addColumn('timetableId', 'text', required)
    .addColumn('timetable', 'text', required)
    .addColumn('revision', 'integer', required)
    .addColumn('createdAt', 'text', required)
    .execute();
  await schema
    .createTable('members')
    .addColumn('uid', 'text', (column) => partOf('accounts.uid')(column).primaryKey())
    .addColumn('groupId', 'text', partOf('familyGroups.id'))
    .addColumn('joinedAt', 'text', required)
    .execute();
  await schema.createIndex('membersByGroup').on('members').column('groupId').execute();
  await schema
    .createTable('sharedEvents')
    .addColumn('groupId', 'text', partOf('familyGroups.id'))
    .addColumn('id', 'text', required)
    .addColumn('bytes', 'integer', required)
    .addColumn('record', 'text')
    .addPrimaryKeyConstraint('sharedEventsKey', ['groupId', 'id'])
    .execute();
  await schema
    .createTable('appliedOps')
    .addColumn('groupId', 'text', partOf('familyGroups.id'))
    .addColumn('uid', 'text', required)
    .addColumn('opId', 'text', required)
    .addColumn('expiresAt', 'text', required)
    .addPrimaryKeyConstraint('appliedOpsKey', ['groupId', 'uid', 'opId'])
    .execute();
}

export async function up(db) {
  await accounts(db);
  await groups(db);
  await db.schema
    .createTable('dailyStats')
    .addColumn('day', 'text', required)
    .addColumn('event', 'text', required)
    .addColumn('count', 'integer', required)
    .addPrimaryKeyConstraint('dailyStatsKey', ['day', 'event'])
    .execute();
  // For socket.io's PostgreSQL adapter, which passes large messages through it. SQLite's stays empty.
  await db.schema
    .createTable('socketIoAttachments')
    .addColumn('id', 'bigserial', unique)
    .addColumn('createdAt', 'timestamptz', (column) => column.defaultTo(sql`current_timestamp`))
    .addColumn('payload', 'bytea')
    .execute();
}
