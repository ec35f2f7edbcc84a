import { request } from 'node:http';
import { json } from 'node:stream/consumers';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { configure, fireEvent, render, screen } from '@testing-library/react-native';
import { pickBy } from 'es-toolkit';
import { App } from '../../../App';
import { http, setServerAddress } from '../../../src/shared/api/client';
import { noStoreBilling } from '../../../src/shared/billing';

export const demo = JSON.parse(process.env.DEMO);

configure({ asyncUtilTimeout: 30_000 });
// Answers from the real server arrive whenever they do, outside any act().
globalThis.IS_REACT_ACT_ENVIRONMENT = false;
beforeEach(() => void (globalThis.IS_REACT_ACT_ENVIRONMENT = false));

setServerAddress(demo.url);
// Jest has no native networking, so requests go out through Node's.
http.defaults.adapter = async (config) => {
  const options = {
    method: config.method,
    headers: pickBy(config.headers.toJSON(), Boolean),
    agent: false,
  };
  const answer = await new Promise((resolve, reject) =>
    request(http.getUri(config), options, resolve).on('error', reject).end(config.data),
  );
  const response = {
    status: answer.statusCode,
    headers: answer.headers,
    data: JSON.stringify(await json(answer)),
  };
  return response.status < 300 ? response : Promise.reject({ response });
};

export const push = { register: async () => 'test-phone', onMessage: jest.fn(() => () => {}) };

const draw = () => render(<App billing={noStoreBilling} push={push} />);

/** Every screen and all that it held is gone, and the app is drawn anew from what it has stored. */
export function relaunch() {
  screen.unmount();
  draw();
}

/** Opens the shipped app as the demo's treasurer. */
export async function launch(language = 'en') {
  const stored = (state) => JSON.stringify({ version: 1, state });
  await AsyncStorage.multiSet([
    ['preferences', stored({ language })],
    ['session', stored({ user: demo.user, building: demo.building })],
  ]);
  draw();
  await screen.findByText(language === 'en' ? 'Latest expenses' : 'آخر المصروفات');
}

export const tap = async (text) => void fireEvent.press((await screen.findAllByText(text)).at(-1));
