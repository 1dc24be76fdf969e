import { pdfOf, uploadManual } from '@/testing/manuals';
import { expectPdfPage } from '../support/attachments';
import { button } from '../support/items';
import { test } from '../support/test';

test('check 12: a downloaded PDF manual opens while the device is offline', async ({
  server,
  team,
  openDevice,
}) => {
  const manual = await uploadManual(server, team, pdfOf(2));
  const item = await team.create('item', { title: 'Truss', quantity: 4, manualIds: [manual.id] });
  const phone = await openDevice({ user: team.admin, path: `/item/${item.id}` });
  await button(phone.page, 'Rigging.pdf, PDF · Not downloaded').click();
  await expectPdfPage(phone.page, 1);

  await phone.setOffline(true);
  await server.stop();
  await phone.restart(`/item/${item.id}`);
  await button(phone.page, 'Rigging.pdf, PDF · On this device').click();

  await expectPdfPage(phone.page, 1);
});
