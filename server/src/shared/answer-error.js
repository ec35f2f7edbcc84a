import { RuleError } from '@sullam/ledger';
import { REFUSALS } from './refusals.js';

function refusalOf(error) {
  if (error instanceof RuleError) return error;
  if (error.status === 413) return new RuleError('request_too_large');
  return new RuleError(error.status < 500 ? 'invalid_json' : 'server_error');
}

export const answerError = (logger) => (error, req, res, next) => {
  const { code, details } = refusalOf(error);
  // Only the stack is logged: a database error's other fields quote the row.
  if (code === 'server_error') logger.error({ stack: error.stack }, 'request failed');
  if (res.headersSent) return next(error);

  const [status, message] = REFUSALS[code];
  const { field, fields = field && { [field]: code }, ...rest } = details;
  const extra = Object.keys(rest).length > 0 ? rest : undefined;
  return res.status(status).json({ error: { code, message, fields, details: extra } });
};
