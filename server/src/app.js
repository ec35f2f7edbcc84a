import cors from 'cors';
import express from 'express';
import helmet from 'helmet';
import { waitingRoom } from './features/notifications/waiting-room.js';
import { webFiles } from './features/web/files.js';
import { ROUTES } from './routes.js';
import { answerError } from './shared/answer-error.js';
import { mountRoute } from './shared/mount-route.js';
import { refuse } from './shared/refusals.js';
import { requestLog } from './shared/request-log.js';

const WEB_APP_POLICY = {
  defaultSrc: ["'self'", 'data:', 'blob:'],
  scriptSrc: ["'self'", "'wasm-unsafe-eval'"],
  styleSrc: ["'self'", "'unsafe-inline'"],
  objectSrc: ["'none'"],
  baseUri: ["'none'"],
  frameAncestors: ["'none'"],
};

/** `parts` is `{ store, files, mailer, sms, billing, clock, logger, settings }`. */
export function buildApp(parts, stopping = new AbortController().signal) {
  const waitFor = waitingRoom(parts.store, stopping);
  const app = express();
  app.set('trust proxy', parts.settings.trustProxy);
  app.set('etag', false);
  app.use(requestLog(parts.logger));
  app.use(helmet({ contentSecurityPolicy: { useDefaults: false, directives: WEB_APP_POLICY } }));
  // Any origin may call: the session is a bearer token, never a cookie.
  app.use(cors({ exposedHeaders: ['Date', 'Revision', 'Recent-Keys'], maxAge: 7200 }));

  for (const route of ROUTES) mountRoute(app, route, { ...parts, waitFor });
  if (parts.settings.webDir) app.use(webFiles(parts.settings.webDir));

  app.use(() => refuse('not_found'));
  app.use(answerError(parts.logger));
  return app;
}
