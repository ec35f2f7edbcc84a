import { runJobs } from '../../server/src/jobs/index.js';
import { expect, signUp } from './test.js';

export const SUBSCRIBE = ['Trial', 'Subscribe', 'Succeed', 'Done', 'Back'];

export async function tapAll(phone, ...names) {
  for (const name of names) await phone.tap(name);
}

/** On the 10th of the month, the server has done its rounds and these people open the app. */
export async function turnTo(period, server, ...phones) {
  server.clock.moveTo(`${period}-10`);
  await runJobs(server.parts);
  for (const { page } of phones) await page.goto('/');
}

export async function switchOnAutomaticDues(phone) {
  await phone.tap('Recurring and repairs');
  await phone.tap('Automatic dues', 'switch');
  await expect(phone.control('Automatic dues', 'switch')).toBeChecked();
  await phone.sees('Saved');
  await phone.tap('Back');
}

/** The phone of a treasurer whose four units are billed 500 each month, from May. */
export async function billingMonthly(open, server) {
  const phone = await open(await server.building());
  await tapAll(phone, ...SUBSCRIBE, 'May dues Ready');
  await phone.type('Amount per unit', '500');
  await phone.tap('Generate May dues');
  await switchOnAutomaticDues(phone);
  return phone;
}

/** The phone of a newcomer who has followed the treasurer's link. */
export async function invited(admin, role, units, { open, server }) {
  await tapAll(admin, 'Members and invites', 'Invite someone');
  await admin.choose(role);
  for (const unit of units) await admin.tap(unit, 'checkbox');
  await admin.tap('Make the code');
  const [link] = /http:\S+\/join\/\w{8}/.exec(await admin.whatsAppFrom('WhatsApp'));
  await tapAll(admin, 'Back', 'Back');

  const phone = await open({}, { at: link });
  await signUp(phone, server, 'Sami');
  await phone.sees('Enter your code');
  await tapAll(phone, 'Join', 'Open the building');
  return phone;
}

/** The member sends the payment that they have filled in, and the treasurer confirms it. */
export async function sendAndConfirm(member, admin) {
  await member.attachPhoto();
  await member.tap('Send to the treasurer');
  await tapAll(admin, 'To review', 'Confirm');
  await expect(admin.control('Confirm')).toHaveCount(0);
  await admin.tap('Back');
}
