import { sendNow } from '../../../entities/building/send-now';
import { pathsIn } from '../../../shared/api/paths';

export const createInvite = (building, invite) =>
  sendNow(building, 'post', pathsIn(building).invites(), invite);

export const inviteEveryUnit = (building, terms) =>
  sendNow(building, 'post', pathsIn(building).invites('all'), terms);

export const renewInvite = (building, { id }) =>
  sendNow(building, 'post', pathsIn(building).invites(id, 'renew'));

export const revokeInvite = (building, { id }) =>
  sendNow(building, 'delete', pathsIn(building).invites(id));
