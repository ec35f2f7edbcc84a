/** One line a request. It names the route's pattern, since an address can hold a code or token. */
export const requestLog = (logger) => (req, res, next) => {
  const started = performance.now();
  res.on('finish', () => {
    const ms = Math.round(performance.now() - started);
    logger.info({ method: req.method, route: req.route?.path, status: res.statusCode, ms });
  });
  next();
};
