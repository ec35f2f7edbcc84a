import assert from 'node:assert/strict';
import { describe, test } from 'node:test';
import { pick } from 'es-toolkit';
import { memoryStore } from '../../dev/memory-store/index.js';
import { testServer } from './support.js';

const same = (answer, expected) => assert.deepEqual(pick(answer, Object.keys(expected)), expected);
const roleOf = async (member) => (await member.get('')).role;

async function readyToHandOver(server) {
  const b = await server.building({ openingFund: 10_000 });
  const bank = await b.openAccount('Bank', 'bank', { opening: 4000 });
  await b.bill('2027-05', 500);
  const lift = { name: 'Lift', total: 400, splitMode: 'equal', dueDate: b.today() };
  const { id: collectionId } = await b.post('/collections', lift);
  await b.pay('A', 600);
  await b.pay('B', 900);
  await b.spend(850, { owedTo: 'Plumber', collectionId });
  const heir = await b.admit('owner', ['B'], { name: 'Basem' });
  const counts = [
    { cashAccountId: b.id, counted: 7480 },
    { cashAccountId: bank, counted: 4000 },
  ];
  return { b, heir, offer: { successorId: heir.building.membershipId, counts } };
}

for (const [name, options] of Object.entries({ PostgreSQL: {}, memory: { store: memoryStore() } }))
  describe(`a handover on ${name}`, () => {
    const server = testServer(options);

    test('counts each account, freezes the record, and passes the books on when it is accepted', async () => {
      const { b, heir, offer } = await readyToHandOver(server);
      const record = await b.post('/handovers', { ...offer, role: 'owner', unitIds: [b.ids.A] });
      same(record, {
        treasurerName: 'Hala',
        successorName: 'Basem',
        fundBalance: 10_630,
        owedToPeople: 850,
        totalArrears: 1200,
        totalCredit: 300,
        lastReceiptNo: 'B-2027-0002',
      });
      assert.deepEqual(
        record.cashAccounts.map(({ balance, difference }) => `${balance} ${difference}`),
        ['7480 -20', '4000 0', '-850 null'],
      );
      same(record.repairs[0], { name: 'Lift', total: 400, collected: 200, spent: 850 });
      assert.deepEqual([await roleOf(b), await roleOf(heir)], ['admin', 'owner']);
      assert.equal((await heir.inbox())[0].kind, 'handover_offered');
      assert.equal((await heir.get('/dashboard')).handover.isYours, true);

      await b.pay('C', 5);
      const accepted = await heir.post(`/handovers/${record.id}/accept`);
      same(accepted, { status: 'accepted', answeredOn: '2027-05-10', fundBalance: 10_630 });
      assert.deepEqual([await roleOf(b), await roleOf(heir)], ['owner', 'admin']);
      assert.equal((await b.inbox())[0].kind, 'handover_accepted');
      assert.equal((await b.get('/handovers')).items[0].fundBalance, 10_630);
      assert.equal(
        await heir.refusal('POST', `/handovers/${record.id}/accept`),
        '409 handover_ended',
      );
    });

    test('is refused whole if a count is missing or stale, or another is waiting', async () => {
      const { b, offer } = await readyToHandOver(server);
      const [box, bank] = offer.counts;
      const refusal = (changes) => b.refusal('POST', '/handovers', { ...offer, ...changes });
      assert.equal(await refusal({ counts: [box] }), '400 count_missing');
      assert.equal(await refusal({ counts: [box, box, bank] }), '400 count_missing');
      const stale = { ...bank, seen: { balance: 1 } };
      assert.equal(await refusal({ counts: [box, stale] }), '409 changed_since');
      assert.equal(await refusal({ role: 'owner' }), '400 no_units_chosen');
      assert.equal(await refusal({ successorId: b.building.membershipId }), '400 invalid_input');
      assert.deepEqual(await b.cash(), [7500, 4000, -850]);
      await b.post('/handovers', offer);
      assert.equal(await refusal({}), '409 handover_waiting');
    });

    test('is for its successor alone, and only while it stands', async () => {
      const { b, heir, offer } = await readyToHandOver(server);
      const [neighbour, second] = [await b.admit('owner', ['C']), await b.admit('admin')];
      const endings = [
        (id) => heir.post(`/handovers/${id}/decline`),
        (id) => second.post(`/handovers/${id}/withdraw`),
        () => second.delete(`/members/${b.building.membershipId}`),
      ];
      for (const end of endings) {
        const { id } = await b.post('/handovers', offer);
        const accept = ['POST', `/handovers/${id}/accept`];
        assert.equal((await heir.get('/handovers')).items.length, 1);
        assert.deepEqual((await neighbour.get('/handovers')).items, []);
        assert.equal(await neighbour.refusal(...accept), '404 not_found');
        await end(id);
        assert.equal(await heir.refusal(...accept), '409 handover_ended');
        assert.deepEqual((await heir.get('/handovers')).items, []);
      }
      assert.deepEqual(
        (await second.get('/handovers')).items.map(({ status }) => status),
        ['withdrawn', 'withdrawn', 'declined'],
      );
    });
  });
