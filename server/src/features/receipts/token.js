import { randomBytes } from 'node:crypto';

export const newVerifyToken = () => randomBytes(16).toString('hex');

/** The row of this table whose QR holds the token, if any does. */
export const findByToken = (table, token) =>
  /^[0-9a-f]{32}$/.test(token) && table.findOne({ verifyToken: token });
