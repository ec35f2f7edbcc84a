// `npm run test:other-browsers`: a neighbour's journey in Firefox and WebKit, which must be installed.
import { mkdir, mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { test } from 'node:test';
import { kebabCase } from 'es-toolkit';
import { setUpBuilding } from '../../dev/harness/building.js';
import { gatewayTo } from '../../dev/harness/gateway.js';
import { startTestServer } from '../../dev/harness/server.js';
import { WEB_DIR } from '../../dev/harness/web-build.js';
import build from '../support/build.js';
import { openFirefox } from './firefox.js';
import { STEPS } from './steps.js';
import { visitorOf } from './visitor.js';
import { openWebKit } from './webkit.js';

const SHOTS = 'e2e/.shots/other-browsers';

async function keepPicture(visitor, name) {
  await mkdir(SHOTS, { recursive: true });
  await writeFile(`${SHOTS}/${kebabCase(name)}.png`, await visitor.screenshot());
}

build();

for (const [name, open] of Object.entries({ Firefox: openFirefox, WebKit: openWebKit })) {
  test(name, async (t) => {
    const folder = await mkdtemp(join(tmpdir(), 'sullam-'));
    const server = await startTestServer({ settings: { webDir: WEB_DIR } });
    const gateway = await gatewayTo(server.url);
    t.after(() =>
      Promise.all([gateway.close(), server.stop(), rm(folder, { recursive: true, maxRetries: 5 })]),
    );
    server.parts.settings.publicUrl = gateway.url;
    const b = await setUpBuilding(server);
    await b.bill('2027-05', 50000);

    const visitor = visitorOf(await open(folder));
    try {
      for (const [step, take] of Object.entries(STEPS)) {
        t.diagnostic(step);
        await take({ visitor, server, gateway, b, folder }).finally(
          () => process.env.SHOTS && keepPicture(visitor, `${name} ${step}`),
        );
      }
    } finally {
      await visitor.close();
    }
  });
}
