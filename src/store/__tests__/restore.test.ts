import { allRecords } from '@/core/data/catalogue';
import { lend } from '@/core/lending/lend';
import { startSession } from '@/core/lending/lifecycle';
import { deletePlace } from '@/core/storage/places';
import { unwrap } from '@/testing/crew';
import { MINUTE, openRig, pass, skip } from './rig';

const recordsOf = (phone) =>
  Object.fromEntries(allRecords(phone.data.db).map((record) => [record.id, record]));

async function backUp(server) {
  await pass();
  const restore = await server.backUp();
  return async () => {
    await pass();
    skip(MINUTE);
    await restore();
    server.restart();
    await pass(2_000);
  };
}

test('after a restore everyone signs in again, and the phones put back records and photos', async () => {
  const { server, ana, ben, newPhone } = await openRig();
  const chair = ana.addItem('Chair', { quantity: 20 });
  const restore = await backUp(server);
  const photoId = await ben.stage('chair');
  ben.edit(chair, { photoIds: [photoId] });
  const session = ana.must(startSession, { borrowerName: 'Gala', startAt: 1, dueAt: 2 });
  ana.must(lend, { sessionId: session.id, itemId: chair.id, qty: 5 });
  await pass();
  const before = recordsOf(ana);

  await restore();
  expect([ana.state.expired, ben.state.expired]).toEqual([true, true]);
  await ben.signIn('ben@example.com');
  const fresh = await newPhone('ana@example.com');
  expect(recordsOf(fresh)).toEqual(before);
  expect(await fresh.workspace.downloads.fetch(photoId, 'full')).toBe(true);

  await ana.signIn('ana@example.com');
  for (const phone of [ana, ben, fresh]) {
    expect([recordsOf(phone), phone.light()]).toEqual([before, 'green']);
  }
});

test('unsent edits to a record that the restore lost arrive with it', async () => {
  const { server, ana, ben } = await openRig();
  const restore = await backUp(server);
  const chair = ana.addItem('Chair');
  await pass();
  await ben.setOnline(false);
  ben.edit(chair, { notes: 'Wobbly' });
  await restore();
  await ben.setOnline(true);
  await ben.signIn('ben@example.com');
  await ana.signIn('ana@example.com');
  expect([ana.read(chair).notes, ben.light()]).toEqual(['Wobbly', 'green']);
});

test("an admin's deletion holds though a member's phone is the first back", async () => {
  const { server, ana, ben } = await openRig();
  const box = ana.create('container', { name: 'Box' });
  const restore = await backUp(server);
  ana.must(deletePlace, box);
  await restore();
  await ben.signIn('ben@example.com');
  await ana.signIn('ana@example.com');
  expect([ben.list('container'), ana.list('container'), ben.light()]).toEqual([[], [], 'green']);
});

test('stickers that were moved or swapped since the backup end where they were put', async () => {
  const { server, ana } = await openRig();
  const [vase, urn, bowl] = ['1', '2', '3'].map((qrCode) => ana.addItem('Pot', { qrCode }));
  const restore = await backUp(server);
  ana.edit(vase, { qrCode: null });
  ana.edit(urn, { qrCode: '1' });
  ana.edit(vase, { qrCode: '2' });
  ana.edit(bowl, { qrCode: null });
  const dish = ana.addItem('Dish', { qrCode: '3' });
  await restore();
  await ana.signIn('ana@example.com');
  const codes = [vase, urn, bowl, dish].map((item) => ana.read(item).qrCode);
  expect([codes, ana.light()]).toEqual([['2', '1', null, '3'], 'green']);
});

test('a founder brings back an organisation newer than the backup, and the crew its work', async () => {
  const { server, newPhone } = await openRig();
  const restore = await backUp(server);
  const [cy, di] = [await newPhone('cy@example.com'), await newPhone('di@example.com')];
  const inviteDi = async () => {
    await cy.call('POST', '/members/invite', { email: 'di@example.com', role: 'member' });
    await di.acceptInvite();
  };
  unwrap(await cy.manager.createOrganisation({ name: 'Stages', currency: 'EUR' }));
  const photoId = await cy.stage('deck');
  cy.addItem('Deck', { photoIds: [photoId] });
  await inviteDi();
  await di.setOnline(false);
  di.addItem('Truss');
  await restore();
  await di.setOnline(true);
  await di.signIn('di@example.com');
  await cy.signIn('di@example.com');
  await cy.signIn('cy@example.com');
  await cy.restart();
  expect([cy.state.lost, di.state.lost]).toMatchObject([[{ orgName: 'Stages' }], []]);

  unwrap(await cy.manager.createOrganisation({ lostId: cy.state.lost[0].orgId, name: 'Stages' }));
  await inviteDi();
  const fresh = await newPhone('cy@example.com');
  expect(fresh.titles().sort()).toEqual(['Deck', 'Truss']);
  expect(fresh.list('organisation')).toMatchObject([{ currency: 'EUR' }]);
  expect(await fresh.workspace.downloads.fetch(photoId, 'full')).toBe(true);
  for (const phone of [cy, di]) {
    expect([recordsOf(phone), phone.light(), phone.state.lost]).toEqual([
      recordsOf(fresh),
      'green',
      [],
    ]);
  }
});
