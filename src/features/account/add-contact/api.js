import { keepUser } from '../../../entities/user/hooks';
import { send } from '../../../shared/api/client';
import { paths } from '../../../shared/api/paths';

export const linkContact = (proofs) => send('post', paths.linkContact, proofs).then(keepUser);
