import { buildWebApp } from '../../dev/harness/web-build.js';

/** `BUILT=1` reuses the last build. */
export default () => void (process.env.BUILT || buildWebApp());
