import expressStaticGzip from 'express-static-gzip';

// A name that holds a hash of its content never means another content.
const HASHED = /[.-][\da-f]{32}\b[^\\/]*$/;

function setHeaders(res, path) {
  res.set('Cache-Control', HASHED.test(path) ? 'public, max-age=31536000, immutable' : 'no-cache');
}

/** Serves the web build, as the compressed copies that were in it when the server started. */
export const webFiles = (folder) =>
  expressStaticGzip(folder, {
    enableBrotli: true,
    orderPreference: ['br'],
    index: false,
    serveStatic: { setHeaders },
  });
