import { SignInScreen } from '../screens/SignInScreen';
import { useUser } from '../shared/session';
import { linkingFrom } from './linking';
import { ScreenStack } from './ScreenStack';
import { SignedIn } from './signed-in-code';

const WAY_IN = { screens: { SignIn: SignInScreen }, linking: linkingFrom('SignIn', ['SignIn']) };

export function Routes({ push }) {
  return useUser() ? <SignedIn push={push} /> : <ScreenStack {...WAY_IN} />;
}
