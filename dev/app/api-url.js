import Constants from 'expo-constants';

const port = process.env.EXPO_PUBLIC_DEV_API_PORT;
// A phone reaches the API on the machine that it loaded the app from.
const host = Constants.expoConfig.hostUri?.split(':')[0] ?? globalThis.location.hostname;

/** With no port given, this is an exported build, which the API itself is serving. */
export const apiUrl = port ? `http://${host}:${port}` : globalThis.location.origin;
