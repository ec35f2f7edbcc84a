import { expect } from './test.js';

/** Waits until the app has fetched ahead and kept its own files, then cuts the network. */
export async function goOffline(phone) {
  await phone.settled();
  const isKept = () =>
    Boolean(navigator.serviceWorker.controller) &&
    ['notebook', 'reports', 'fee-plan', 'expenses', 'units', 'ledgers'].every((name) =>
      Object.keys(localStorage).join().includes(name),
    );
  await expect.poll(() => phone.page.evaluate(isKept)).toBe(true);
  await phone.setOffline(true);
}

export async function addExpense(phone, vendor, withPhoto) {
  await phone.tap('New expense');
  await phone.type('Amount', '250');
  await phone.choose('Cleaning');
  await phone.type('Vendor', vendor);
  if (withPhoto) await phone.attachPhoto();
  await phone.tap('Save expense');
  await phone.reads(vendor, 'Waiting to sync');
  await expect(phone.page).not.toHaveURL(/record-expense/);
}

export async function openRefused(phone) {
  await phone.sees('1 entry to sync');
  await phone.setOffline(false);
  await phone.tap('1 entry was not saved');
}
