export { buildWebApp as default } from '../../dev/harness/web-build.js';
