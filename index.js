import { registerRootComponent } from 'expo';
import { App } from './App';
import { setServerAddress } from './src/shared/api/client';
import { noStoreBilling } from './src/shared/billing';
import { heldRequestPush } from './src/shared/push/held-request';

setServerAddress(process.env.EXPO_PUBLIC_API_URL);

registerRootComponent(() => <App billing={noStoreBilling} push={heldRequestPush} />);
