import { Refusal } from '../http/errors.js';

export const notMember = () => new Refusal(403, 'notMember', 'You are not in this group.');

export const notOwner = () =>
  new Refusal(403, 'notOwner', 'Only the owner of the group can do this.');

export const inAnotherGroup = () =>
  new Refusal(409, 'inAnotherGroup', 'You are already in a group.');

export const inviteExpired = () => new Refusal(404, 'inviteExpired', 'This invite has expired.');

export const notShared = () => new Refusal(404, 'notShared', 'The group has no such timetable.');
