import { listLive } from '@/core/data/catalogue';
import { closeSession } from '@/core/lending/lifecycle';
import { returnAll } from '@/core/lending/takeBack';
import { addSession, addWeddingStock } from '@/testing/lending';
import { button } from './support/items';
import {
  expectFigure,
  expectShown,
  fill,
  openTab,
  press,
  printed,
  typeCode,
} from './support/lending';
import { expect, expectAccessible, test } from './support/test';

const DAY = 86_400_000;

test('the Out tab sorts sessions by state, searches them, and says who has each item', async ({
  team,
  openDevice,
}) => {
  await team.seed((tx) => {
    const { chair, pole } = addWeddingStock(tx);
    const { id: sessionId } = addSession(tx, {
      borrowerName: 'Café Noël',
      contactNote: 'Léa, 555 0177',
      isRental: true,
      lent: [[chair, 10]],
    });
    returnAll(tx, { sessionId });
    closeSession(tx, { sessionId });
    addSession(tx, {
      borrowerName: 'Book fair',
      startAt: tx.now - 5 * DAY,
      lent: [
        [chair, 30],
        [pole, 2],
      ],
    });
    addSession(tx, { isRental: true, lent: [[chair, 120]] });
    addSession(tx, {
      borrowerName: 'The Featherstonehaugh and Oyelaran-Whitcombe wedding weekend',
      startAt: tx.now + 9 * DAY,
      planned: [[chair, 180]],
    });
  });
  const { page } = await openDevice({ user: team.admin, path: '/out' });
  for (const state of ['Overdue', 'Open', 'Upcoming']) await expectShown(page, `${state} · 1`);
  await expectAccessible(page);

  await page.getByRole('radio', { name: 'Unsettled' }).click();
  await expect(button(page, /^Café Noël · Closed.*135\.00 to pay/)).toBeVisible();
  await expect(button(page, /^Book fair/)).toBeHidden();
  await page.getByRole('searchbox').fill('fair');
  await press(page, 'Show all');

  await openTab(page, 'Still out');
  await expectShown(page, '150 out · 50 available');
  await expect(button(page, /^Book fair · Overdue · 30 out · Due/)).toBeVisible();
  await expectAccessible(page);

  await press(page, 'New session');
  await fill(page, { Borrower: 'cafe' });
  await press(page, 'Use Café Noël');
  await expect(page.getByLabel('Contact note')).toHaveValue('Léa, 555 0177');
});

test('the scanner counts a resting label once, warns, offers a near code and undoes', async ({
  team,
  openDevice,
}) => {
  const session = await team.seed((tx) => {
    addWeddingStock(tx);
    tx.create('item', {
      title: 'Fog fluid',
      quantity: 5,
      qrCode: '4417',
      expiryDate: '2020-01-01',
    });
    return addSession(tx);
  });
  const phone = await openDevice({ user: team.admin, path: `/session/${session.id}/scan` });
  const { page } = phone;
  await phone.showCode('CHAIR');
  await expect(button(page, /^1 × Chair/)).toBeVisible();
  await page.waitForTimeout(3000);
  await phone.showCode(null);
  await typeCode(page, 'chair');
  await expect(button(page, /^2 × Chair/)).toBeVisible();

  await typeCode(page, '00004417');
  await press(page, 'Fog fluid, Item · 4417');
  await expectShown(page, 'Fog fluid has expired.');
  await press(page, 'Undo last');
  await expectShown(page, 'Lent just now: 2');

  await press(page, /^2 × Chair/);
  await fill(page, { Quantity: '180' });
  await press(page, 'Lend');
  await openTab(page, 'Return');
  for (const typed of ['154', '27']) {
    await typeCode(page, 'CHAIR');
    await press(page, /^1 × Chair/);
    await fill(page, { 'Returned OK': typed });
    await page.keyboard.press('Enter');
  }
  await expectShown(page, 'Only 26 still out');

  await fill(page, { 'Returned OK': '20' });
  await press(page, 'Record return', 'Find item');
  await page.getByRole('dialog').getByText('Chair').click();
  await press(page, 'Record return');
  await expectShown(page, 'Checked in just now: 180');
});

test('a plain loan shows no money, and its lost units come back from the item', async ({
  team,
  openDevice,
}) => {
  const { chair } = await team.seed(addWeddingStock);
  const { page } = await openDevice({ user: team.admin, path: `/item/${chair.id}` });
  await press(page, /^Lend or book/);
  await fill(page, { 'Quantity of Chair': '12', Borrower: 'School play' });
  await press(page, 'Start session', /^Chair · 12 out/, 'Return or mark missing');
  await fill(page, { Damaged: '1', Missing: '2', Note: 'Torn seat' });
  await expect(page.getByLabel('Returned OK', { exact: true })).toHaveValue('9');
  await press(page, 'Take photo');
  await press(page, 'Take the picture');
  await expect(button(page, 'Photo 1')).toBeVisible();
  await press(page, 'Record return', 'Close session');

  const money = /\d\.\d\d|USD|Bill|Balance/;
  await expect(page.getByRole('main')).not.toContainText(money);
  await openTab(page, 'History');
  await expectShown(page, '“Torn seat”');
  await expect(button(page, 'Show the photo')).toBeVisible();
  await expect(page.getByRole('main')).not.toContainText(money);
  for (const document of ['hand-over note', 'statement']) {
    await expect((await printed(page, document)).locator('body')).not.toContainText(money);
  }

  await press(page, 'Back', /^Mark found · 2 missing/);
  await fill(page, { 'Units found': '1' });
  await press(page, 'Put back in stock');
  await expect(button(page, /^Mark found · 1 missing/)).toBeVisible();
  await press(page, /^Lend or book/);
  await expectShown(page, '199 available');
});

test('a bill takes a new price, a late fee, a charge, a discount, tax and a deposit', async ({
  team,
  openDevice,
}) => {
  const session = await team.seed((tx) =>
    addSession(tx, {
      isRental: true,
      startAt: tx.now - 3.5 * DAY,
      lent: [[addWeddingStock(tx).chair, 10]],
    }),
  );
  const { page } = await openDevice({ user: team.admin, path: `/session/${session.id}` });
  await press(page, 'More actions', 'Edit details');
  await fill(page, { 'Tax rate': '10' });
  await press(page, 'Save');
  await openTab(page, /^Bill/);

  await press(page, /^Chair · 10 × 4\.50 × 3 days/);
  await fill(page, { 'Price per unit': '4,00' });
  await press(page, 'Save');
  await expectFigure(page, 'Rental total', '120.00');

  await press(page, /^Late fee.*40\.00/);
  await fill(page, { Amount: '30' });
  await press(page, 'Add to the bill', 'Add charge');
  await fill(page, { Amount: '62', Note: 'Delivery' });
  await press(page, 'Add to the bill', 'Add charge');
  await page.getByRole('radio', { name: 'Discount' }).click();
  await press(page, '10%');
  await press(page, 'Add to the bill');
  await expectFigure(page, 'Balance', '220.00');

  await press(page, /^Delivery/, 'Take off the bill');
  await expectFigure(page, 'Balance', '151.80');
  await press(page, 'Add payment');
  await page.getByRole('radio', { name: 'Deposit' }).click();
  await fill(page, { Amount: '200' });
  await press(page, 'Record deposit', 'Apply deposit');
  await press(page, 'Refund deposit');
  await expectShown(page, 'Deposit refunded: 48.20');
  await expectFigure(page, 'Balance', '0.00');
});

test('a hand-over note of 200 lines keeps names as text, and runs over several pages', async ({
  team,
  openDevice,
}) => {
  const borrowerName = '<img src=x> & "Sons"';
  const session = await team.seed((tx) => {
    for (let n = 1; n <= 200; n++) {
      const title = `Linen ${n} ${'with a long description '.repeat(n % 5)}`;
      tx.create('item', {
        title,
        quantity: n,
        qrCode: `L-${n}`,
        rentalPrice: 125,
        rentalUnit: 'day',
      });
    }
    return addSession(tx, {
      borrowerName,
      isRental: true,
      lent: listLive(tx.db, 'item').map((item) => [item, item.quantity]),
    });
  });
  const { page } = await openDevice({ user: team.admin, path: `/session/${session.id}` });
  const note = await printed(page, 'hand-over note');
  await expect(note).toContainText(borrowerName);
  await expect(note.locator('img')).toHaveCount(0);
  await expect(note.locator('tbody tr')).toHaveCount(201);

  const paper = await page.context().newPage();
  await paper.setContent(`<!doctype html>${await note.innerHTML()}`);
  const pdf = await paper.pdf({ preferCSSPageSize: true });
  expect(pdf.toString('latin1').match(/\/Type \/Page\b/g)?.length).toBeGreaterThan(5);
});
