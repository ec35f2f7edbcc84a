import { spawn } from 'node:child_process';
import { Builder } from 'selenium-webdriver';
import { waitForServer } from 'selenium-webdriver/http/util.js';
import { programNamed } from '../../dev/harness/browser.js';
import { freePort } from '../../dev/harness/free-port.js';

// It has no updater or telemetry. These are all that it would send unasked.
const QUIET = ['--enable-dns-prefetching=false', '--enable-hyperlink-auditing=false'];

/** WebKitGTK, which has Safari's engine, on a screen of its own. */
export async function openWebKit(folder) {
  const port = await freePort();
  const url = `http://127.0.0.1:${port}`;
  const service = spawn(
    programNamed(['xvfb-run'], 'XVFB_RUN_PATH'),
    ['--auto-servernum', programNamed(['WebKitWebDriver'], 'WEBKIT_DRIVER_PATH'), `--port=${port}`],
    { detached: true, stdio: 'ignore', env: { ...process.env, HOME: folder } },
  );
  const stop = () => process.kill(-service.pid);
  try {
    await waitForServer(url, 60_000);
    const driver = await new Builder()
      .disableEnvironmentOverrides()
      .usingServer(url)
      .withCapabilities({
        browserName: 'MiniBrowser',
        'webkitgtk:browserOptions': { args: ['--automation', ...QUIET] },
      })
      .build();
    await driver.manage().window().setRect({ width: 390, height: 900 });
    const run = (...script) => driver.executeScript(...script);
    const type = async (text, ...script) => (await run(...script)).sendKeys(text);
    return {
      goto: (address) => driver.get(address),
      run,
      click: async (...script) => (await run(...script)).click(),
      type,
      upload: type,
      screenshot: async () => Buffer.from(await driver.takeScreenshot(), 'base64'),
      close: () => driver.quit().finally(stop),
    };
  } catch (error) {
    stop();
    throw error;
  }
}
