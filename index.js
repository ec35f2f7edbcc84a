import { registerRootComponent } from 'expo';
import { App } from './App';

const apiUrl = process.env.EXPO_PUBLIC_API_URL;

registerRootComponent(() => <App apiUrl={apiUrl} />);
