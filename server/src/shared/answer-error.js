import { RuleError } from '@sullam/ledger';
import { REFUSALS } from './refusals.js';
import { Unavailable } from './unavailable.js';

function refusalOf(error) {
  if (error instanceof RuleError) return error;
  if (error instanceof Unavailable) return new RuleError('server_busy');
  if (error.status === 413) return new RuleError('request_too_large');
  return new RuleError(error.status < 500 ? 'invalid_json' : 'server_error');
}

export const answerError = (logger) => (error, req, res, next) => {
  const { code, details } = refusalOf(error);
  // Only the stack is logged: a database error's other fields quote the row.
  if (code === 'server_error') logger.error({ stack: error.stack }, 'request failed');
  if (code === 'server_busy')
    logger.warn({ route: req.route?.path, cause: error.message }, 'request not served');
  if (res.headersSent) return next(error);

  const [status, message] = REFUSALS[code];
  // A body that has stopped coming would hold its connection for minutes more.
  if ([408, 503].includes(status) && !req.complete) res.set('Connection', 'close');
  const { field, fields = field && { [field]: code }, ...rest } = details;
  const extra = Object.keys(rest).length > 0 ? rest : undefined;
  return res.status(status).json({ error: { code, message, fields, details: extra } });
};
