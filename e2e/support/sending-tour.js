/** The queues, the group's summary and a unit's link, for `tourOf`. */
export async function sendingTourOf({ nile: b }, taps) {
  const { id } = (await b.get('/collections')).items[0];
  await b.post('/invites/all', { role: 'owner' });
  const askPhone = (phone, t) => phone.page.getByText(t('sending.noPhone')).first().click();
  const month = 'group-post?period=2027-04';
  return [
    ['sending-receipts', b, 'receipt-queue'],
    ['sending-phone', b, 'receipt-queue', askPhone],
    ['sending-print', b, 'receipt-queue', taps('sending.printReceipts')],
    ['sending-reminders', b, 'units?filter=owing', taps('sending.reminders')],
    ['sending-invites', b, 'members', taps('invites.title tab', 'sending.invites')],
    ['sending-link', b, `unit?unitId=${b.ids[7]}`, taps('sending.link.title')],
    ['sending-month', b, month],
    ['sending-text', b, month, taps('sending.group.as.text tab')],
    ['sending-repair', b, `group-post?collectionId=${id}`, taps('sending.group.nameUnits switch')],
  ];
}
