import assert from 'node:assert/strict';
import { createServer } from 'node:http';
import { json } from 'node:stream/consumers';
import { test } from 'node:test';
import { setUpBuilding } from '../../dev/harness/building.js';
import { codeIn } from '../../dev/harness/client.js';
import { portOf, siteFor, until } from './support.js';

const at = '2027-05-10T09:00:00Z';

async function fourDebtors(t) {
  const site = await siteFor(t);
  const server = await site.start({ at });
  const b = await setUpBuilding(server);
  const emails = [...'ABCD'].map((label) => `${label.toLowerCase()}@example.com`);
  for (const email of emails) await b.admit('owner', [email[0].toUpperCase()], { email });
  await b.bill('2027-05', 500);
  site.sent.length = 0;
  const stored = async (where = 'true') =>
    (await site.sql(`SELECT FROM messages WHERE ${where}`)).length;
  return { site, server, b, emails, stored, reached: () => site.sent.map(({ to }) => to).sort() };
}

test('reminder mails outlast a hanging relay, a crash and a wrong password, and go once', async (t) => {
  const { site, server, b, emails, stored, reached } = await fourDebtors(t);
  Object.assign(site.smtp, { hangs: true, connections: 0 });
  await b.post('/reminders');
  await until(() => site.smtp.connections > 0);
  await server.stop('SIGKILL');

  site.smtp.hangs = false;
  const mistyped = await site.start({
    at,
    SMTP_URL: site.env.SMTP_URL.replace('//', '//sullam:wrong@'),
  });
  await until(async () => (await stored('tries > 0')) >= 3);
  await mistyped.stop();
  assert.deepEqual([await stored(), reached()], [4, []]);
  assert.match(mistyped.output(), /SMTP: EAUTH/);

  await site.start({ at });
  await until(async () => (await stored()) === 0);
  assert.deepEqual(reached(), emails);
});

test("a mail is dropped for a mailbox that does not exist, and kept for the relay's own refusals", async (t) => {
  const { site, b, emails, stored, reached } = await fourDebtors(t);
  site.smtp.refusals = {
    [emails[0]]: [550, '5.1.1 No such user'],
    [emails[1]]: [550, '5.7.1 Relaying denied'],
    [emails[2]]: [451, 'Try later'],
  };
  await b.post('/reminders');
  await until(async () => (await stored('tries = 0')) === 0);
  assert.deepEqual([await stored(), reached()], [2, [emails[3]]]);
});

test('a sign-in code that the relay refuses or sits on is reported, and the next one signs in', async (t) => {
  const site = await siteFor(t);
  const { visitor } = await site.start();
  const identifier = 'hala@example.com';
  const ask = () => visitor.refusal('POST', '/auth/request', { identifier });

  site.smtp.refusals = { [identifier]: [550, '5.7.1 Relaying denied'] };
  assert.equal(await ask(), '503 delivery_failed');

  Object.assign(site.smtp, { refusals: {}, hangs: true, connections: 0 });
  const waiting = ask();
  await until(() => site.smtp.connections > 0);
  assert.equal((await visitor.call('GET', '/health')).status, 200);
  assert.deepEqual([await waiting, site.sent], ['503 delivery_failed', []]);

  site.smtp.hangs = false;
  await visitor.post('/auth/request', { identifier });
  const { user } = await visitor.post('/auth/verify', { identifier, code: codeIn(site.sent[0]) });
  assert.deepEqual([user.email, site.sent.length], [identifier, 1]);
});

/** Asks for a code through a gateway that answers with `status`, or with none never answers. */
async function gatewayFor(t, status, settingsFor) {
  const posted = [];
  const gateway = createServer(async (req, res) => {
    if (req.method === 'POST')
      posted.push({ ...(await json(req)), from: req.headers.authorization });
    if (status) res.writeHead(req.method === 'POST' ? status : 200, { Location: '/moved' }).end();
  });
  const server = await (
    await siteFor(t)
  ).start(settingsFor(`127.0.0.1:${await portOf(t, gateway)}`));
  const answer = await server.visitor.refusal('POST', '/auth/request', {
    identifier: '01000000001',
    country: 'EG',
  });
  return { server, posted, answer };
}

test("phone codes are posted to the operator's gateway", async (t) => {
  const { server, posted } = await gatewayFor(t, 200, (host) => ({
    SMS_GATEWAY_URL: `http://${host}`,
    SMS_GATEWAY_TOKEN: 'key',
  }));
  const { user } = await server.visitor.post('/auth/verify', {
    identifier: posted[0].to,
    code: codeIn(posted[0]),
  });
  assert.deepEqual([user.phone, posted[0].from], ['+201000000001', 'Bearer key']);
});

test("a gateway's redirect is no delivery, and its password goes in a header and in no log", async (t) => {
  const { server, posted, answer } = await gatewayFor(t, 301, (host) => ({
    SMS_GATEWAY_URL: `http://sullam:s3cret%40x@${host}/send`,
  }));
  assert.deepEqual(
    [answer, posted[0].from],
    ['503 delivery_failed', `Basic ${btoa('sullam:s3cret@x')}`],
  );
  await server.stop();
  assert.match(server.output(), /answered 301/);
  assert.doesNotMatch(server.output(), /s3cret/);
});

for (const [what, status, cause] of [
  ['refuses', 402, /answered 402/],
  ['hangs', null, /did not answer/],
]) {
  test(`a gateway that ${what} is reported, and neither the phone nor the code is logged`, async (t) => {
    const { server, posted, answer } = await gatewayFor(t, status, (host) => ({
      SMS_GATEWAY_URL: `http://${host}`,
    }));
    assert.deepEqual([answer, posted.length], ['503 delivery_failed', 1]);
    await server.stop();
    assert.match(server.output(), cause);
    assert.doesNotMatch(server.output(), new RegExp(`1000000001|\\b${codeIn(posted[0])}\\b`));
  });
}
