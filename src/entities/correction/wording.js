export const voidedWords = (f, reason) => f.t('ledger.voidedFor', { reason: f.text(reason) });
