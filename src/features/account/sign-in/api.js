import { send } from '../../../shared/api/client';
import { paths } from '../../../shared/api/paths';
import { beginSession } from '../../../shared/session';

export const signIn = async (proof) => beginSession(await send('post', paths.verifyCode, proof));
