import { createHmac, hash } from 'node:crypto';

export const digest = (text) => hash('sha256', text, 'base64url');

/** For values short enough to guess, which a plain hash would not hide. */
export const keyedDigest = (secret, text) =>
  createHmac('sha256', secret).update(text).digest('base64url');
