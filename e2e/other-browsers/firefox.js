import puppeteer from 'puppeteer-core';
import { programNamed } from '../../dev/harness/browser.js';

// It speaks to the test's own server and to nothing else.
const QUIET = {
  'app.normandy.enabled': false,
  'app.update.disabledForTesting': true,
  'browser.region.update.enabled': false,
  'datareporting.healthreport.uploadEnabled': false,
  'datareporting.policy.dataSubmissionEnabled': false,
  'dom.push.connection.enabled': false,
  'extensions.systemAddon.update.enabled': false,
  'extensions.update.enabled': false,
  'media.gmp-manager.updateEnabled': false,
  'network.captive-portal-service.enabled': false,
  'network.connectivity-service.enabled': false,
  'network.dns.disabled': true,
  'network.proxy.type': 0,
  'toolkit.telemetry.enabled': false,
};

export async function openFirefox(folder) {
  const browser = await puppeteer.launch({
    browser: 'firefox',
    executablePath: programNamed(['firefox-esr', 'firefox'], 'FIREFOX_PATH'),
    defaultViewport: { width: 390, height: 844 },
    extraPrefsFirefox: {
      ...QUIET,
      'browser.download.dir': folder,
      'browser.download.folderList': 2,
      'pdfjs.disabled': true,
    },
  });
  const page = await browser.newPage();
  const element = (...script) => page.evaluateHandle(...script);
  return {
    goto: (url) => page.goto(url),
    run: (...script) => page.evaluate(...script),
    click: async (...script) => (await element(...script)).click(),
    type: async (text, ...script) => (await element(...script)).type(text),
    upload: async (path, ...script) => (await element(...script)).uploadFile(path),
    screenshot: () => page.screenshot(),
    close: () => browser.close(),
  };
}
