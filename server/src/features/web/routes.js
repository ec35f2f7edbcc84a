import { existsSync } from 'node:fs';
import { join } from 'node:path';
import { found } from '../../shared/refusals.js';

const hasWebBuild = ({ webDir }) => Boolean(webDir) && existsSync(join(webDir, 'index.html'));

const webApp = {
  access: 'public',
  run: ({ settings }) => found(hasWebBuild(settings)),
  send: (res, _, { settings }) => res.sendFile('index.html', { root: settings.webDir }),
};

export const webRoutes = [
  { ...webApp, on: 'GET /', summary: 'The web app, when it has been built.' },
  { ...webApp, on: 'GET /app/:screen', summary: 'The web app, at one of its screens.' },
];
