import { randomUUID } from 'node:crypto';
import { findUpdate, openAsset } from './service.js';

function readClient(req, res) {
  res.locals.ctx.client = {
    platform: req.get('expo-platform'),
    runtimeVersion: req.get('expo-runtime-version'),
    currentId: req.get('expo-current-update-id')?.toLowerCase(),
    embeddedId: req.get('expo-embedded-update-id')?.toLowerCase(),
  };
}

function sendUpdate(res, update) {
  res.set({ 'expo-protocol-version': '1', 'expo-sfv-version': '0' });
  if (!update) return res.status(204).end();
  const boundary = randomUUID();
  const lines = [
    `--${boundary}`,
    `content-disposition: form-data; name="${update.id ? 'manifest' : 'directive'}"`,
    'content-type: application/json; charset=utf-8',
    `expo-signature: sig="${update.signature}", keyid="main"`,
    '',
    update.body,
    `--${boundary}--`,
    '',
  ];
  return res.type(`multipart/mixed; boundary=${boundary}`).send(Buffer.from(lines.join('\r\n')));
}

export const updateRoutes = [
  {
    on: 'GET /updates/manifest',
    summary: 'The Expo Updates protocol, version 1, signed. 204 when there is nothing newer.',
    access: 'public',
    before: () => readClient,
    run: findUpdate,
    send: sendUpdate,
  },
  {
    on: 'GET /updates/assets/:hash',
    summary: "Gives an update's bundle or asset.",
    access: 'public',
    run: openAsset,
    send: (res, bytes) =>
      res.set('Cache-Control', 'public, max-age=31536000, immutable').send(bytes),
  },
];
