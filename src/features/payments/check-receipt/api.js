import { get } from '../../../shared/api/client';
import { paths } from '../../../shared/api/paths';

/** Asks our own server, whatever address the code holds: a forger could point it anywhere. */
export async function checkReceipt(scanned) {
  const [, receiptNo, token] = /receiptNo=([\w-]+)&token=(\w+)/.exec(scanned) ?? [];
  if (!token) return { result: 'invalid' };
  return get(paths.verifyReceipt, { receiptNo, token }).catch(() => ({ result: 'unchecked' }));
}
