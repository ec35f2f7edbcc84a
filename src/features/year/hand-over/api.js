import { sendNow } from '../../../entities/building/send-now';
import { pathsIn } from '../../../shared/api/paths';

// A handover changes roles, so it needs the network.

export const offerHandover = (building, handover) =>
  sendNow(building, 'post', pathsIn(building).handovers(), handover);

/** `answer` is `accept`, `decline` or `withdraw`. */
export const answerHandover = (building, { id }, answer) =>
  sendNow(building, 'post', pathsIn(building).handovers(id, answer));
