import { registerRootComponent } from 'expo';
import { App } from '../App';
import { setServerAddress } from '../src/shared/api/client';
import { heldRequestPush } from '../src/shared/push/held-request';
import { apiUrl } from './app/api-url';
import { fakeBilling } from './app/fake-billing';
import { pollingPush } from './app/polling-push';
import { StorePanel } from './app/StorePanel';

setServerAddress(apiUrl);

// In a browser, `localStorage.push = 'shipped'` tries the real one against the dev server.
const push = globalThis.localStorage?.push === 'shipped' ? heldRequestPush : pollingPush;

registerRootComponent(() => (
  <>
    <App billing={fakeBilling} push={push} />
    <StorePanel />
  </>
));
