import { existsSync } from 'node:fs';
import { join } from 'node:path';
import { languageSchema } from '@sullam/ledger';
import { found } from '../../shared/refusals.js';
import { privacyPage } from './privacy.js';

const APP_ID = 'app.sullam.accounts';

const hasWebBuild = ({ webDir }) => Boolean(webDir) && existsSync(join(webDir, 'index.html'));

const webApp = {
  access: 'public',
  run: ({ settings }) => found(hasWebBuild(settings)),
  send: (res, _, { settings }) => res.sendFile('index.html', { root: settings.webDir }),
};

export const webRoutes = [
  { ...webApp, on: 'GET /', summary: 'The web app, when it has been built.' },
  { ...webApp, on: 'GET /app/:screen', summary: 'The web app, at one of its screens.' },
  {
    ...webApp,
    on: 'GET /join/:code',
    summary: "An invite's link: the web app, with the code filled in.",
  },
  {
    on: 'GET /privacy',
    summary: 'The privacy policy, with how to delete an account, as a page.',
    access: 'public',
    query: languageSchema,
    run: privacyPage,
    send: (res, page) => res.send(page),
  },
  {
    on: 'GET /.well-known/apple-app-site-association',
    summary: 'Lets invite links open the iPhone app.',
    access: 'public',
    run: ({ settings: { appleTeamId } }) => ({
      applinks: {
        details: appleTeamId
          ? [{ appIDs: [`${appleTeamId}.${APP_ID}`], components: [{ '/': '/join/*' }] }]
          : [],
      },
    }),
  },
  {
    on: 'GET /.well-known/assetlinks.json',
    summary: 'Lets invite links open the Android app.',
    access: 'public',
    run: ({ settings }) =>
      (settings.androidFingerprints?.split(',') ?? []).map((fingerprint) => ({
        relation: ['delegate_permission/common.handle_all_urls'],
        target: {
          namespace: 'android_app',
          package_name: APP_ID,
          sha256_cert_fingerprints: [fingerprint.trim()],
        },
      })),
  },
];
