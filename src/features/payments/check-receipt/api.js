import { get } from '../../../shared/api/client';
import { paths } from '../../../shared/api/paths';

/** Asks our own server, whatever address the code holds: a forger could point it anywhere. */
export async function checkPaper(scanned) {
  const [, key, number, token] = /(receiptNo|number)=([\w-]+)&token=(\w+)/.exec(scanned) ?? [];
  if (!token) return { result: 'invalid' };
  const isLetter = key === 'number';
  const path = isLetter ? paths.verifyClearance : paths.verifyReceipt;
  const check = await get(path, { [key]: number, token }).catch(() => ({ result: 'unchecked' }));
  return { ...check, isLetter };
}
