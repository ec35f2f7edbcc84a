import assert from 'node:assert/strict';
import { writeFile } from 'node:fs/promises';
import { setTimeout as sleep } from 'node:timers/promises';
import sharp from 'sharp';
import { extractText } from 'unpdf';
import { codeIn } from '../../dev/harness/client.js';
import { slipPhoto } from '../../dev/harness/photo.js';

const paymentOf = async (b) => (await b.get('/payments')).items[0];

/** In order: each goes on from where the last one ended. */
export const STEPS = {
  async 'an invite link'({ visitor, gateway, b }) {
    await visitor.goto(`${gateway.url}/join/${(await b.invite('owner', ['A'])).code}`);
    await visitor.sees('سُلَّم', 'English');
    await visitor.until(() => [...document.fonts].every(({ status }) => status === 'loaded'));
  },

  async 'sign-in'({ visitor, server }) {
    await visitor.tap('English');
    await visitor.type('Email or phone', 'sami@example.com');
    await visitor.tap('Send code');
    await visitor.sees('The code went to');
    await visitor.type('Code', codeIn(server.sent.at(-1)));
    await visitor.type('Your name', 'Sami');
    await visitor.tap('Continue');
    await visitor.sees('Invite code');
  },

  async joining({ visitor }) {
    await visitor.sees('Jasmine House');
    await visitor.tap('Join');
    await visitor.tap('Open');
    await visitor.sees('EGP 500');
  },

  async 'paying with a photo'({ visitor, b, folder }) {
    await writeFile(`${folder}/slip.jpg`, await slipPhoto(2400));
    await visitor.tap('I have paid');
    // No driver can work the system's file dialog, so it stays shut and the file is handed in.
    await visitor.run(() => addEventListener('cancel', (event) => event.stopPropagation(), true));
    await visitor.tap('Library');
    await visitor.upload(`${folder}/slip.jpg`);
    await visitor.until(
      () => document.querySelector('[aria-label="View photo"] img')?.naturalWidth,
    );
    await visitor.tap('Send to the treasurer');
    await visitor.sees('500 awaiting confirmation');
    const { amount, proofFileId } = await paymentOf(b);
    assert.equal(amount, 50000);
    const { channels } = await sharp(await b.person.get(`/files/${proofFileId}`)).stats();
    assert.ok(channels[0].stdev > 1, 'The photo arrived blank');
  },

  async 'a PDF'({ visitor, b }) {
    const { receiptNo } = await b.post(`/payments/${(await paymentOf(b)).id}/confirm`, {});
    await visitor.sees(receiptNo);
    await visitor.tap('Payment 10 May');
    await visitor.run(() => {
      HTMLAnchorElement.prototype.click = function () {
        window.saved = { name: this.download, address: this.href };
      };
    });
    await visitor.tap('Share PDF');
    const { name } = await visitor.until(() => window.saved);
    assert.match(name, /^Receipt.*\.pdf$/);
    // Safari asks its user first, and only then reads the address.
    await sleep(2000);
    const bytes = await visitor.run(async () => [
      ...new Uint8Array(await (await fetch(window.saved.address)).arrayBuffer()),
    ]);
    const { text } = await extractText(Uint8Array.from(bytes), { mergePages: true });
    assert.ok(text.includes(receiptNo), text);
  },

  async 'WhatsApp, within the tap'({ visitor }) {
    await visitor.run(() => {
      // Safari may block a window that opens any later.
      addEventListener(
        'click',
        () => {
          window.isTapping = true;
          setTimeout(() => (window.isTapping = false));
        },
        true,
      );
      window.open = (address) => (window.opened = { address, inTap: window.isTapping });
    });
    await visitor.tap('Details by WhatsApp');
    const { address, inTap } = await visitor.until(() => window.opened);
    assert.deepEqual([new URL(address).host, inTap], ['wa.me', true]);
  },

  async "a unit's link"({ visitor, b }) {
    await b.bill('2027-04', 30000);
    const { url } = await b.post(`/units/${b.ids.A}/link`, {});
    await visitor.goto(`${url}?lang=ar`);
    await visitor.sees('Jasmine House', 'عليك', '٣٠٠');
    assert.ok(await visitor.run(() => document.documentElement.scrollWidth <= innerWidth));
  },

  async 'an offline start'({ visitor, gateway }) {
    await visitor.goto(gateway.url);
    await visitor.sees('EGP 300');
    await visitor.until(() => Boolean(navigator.serviceWorker.controller));
    for (const state of ['failing', 'unreachable']) {
      gateway.state = state;
      await visitor.goto(gateway.url);
      await visitor.sees('EGP 300', 'Offline');
    }
  },
};
