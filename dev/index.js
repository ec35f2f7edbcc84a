import { registerRootComponent } from 'expo';
import { App } from '../App';
import { apiUrl } from './app/api-url';

registerRootComponent(() => <App apiUrl={apiUrl} />);
