import { formatCount, plural } from './common';

export const chargeNames = {
  late: 'Late fee',
  damage: 'Damage',
  loss: 'Loss',
  other: 'Other charge',
  discount: 'Discount',
  credit: 'Credit',
};

export const paymentNames = {
  payment: 'Payment',
  refund: 'Refund',
  deposit: 'Deposit',
  depositApplied: 'Deposit applied',
  depositRefunded: 'Deposit refunded',
};

export const billText = {
  rent: 'Rent',
  rentNote: 'Rent is counted on what has been lent. Tap a line to change its price.',
  perDay: (qty: number, price: string, days: number): string =>
    `${formatCount(qty)} × ${price} × ${plural(days, 'day')}`,
  perEvent: (qty: number, price: string): string => `${formatCount(qty)} × ${price} per event`,
  unpriced: (qty: number): string => `${plural(qty, 'unit')}, no price`,
  allLines: (count: number): string => `Show all ${plural(count, 'line')}`,
  extension: 'Extension',
  until: (when: string): string => `Until ${when}`,
  totals: { rentalTotal: 'Rental total', total: 'Total', balance: 'Balance' },
  quoteTotals: { rentalTotal: 'Planned rent', total: 'Quoted total', balance: 'Left to pay' },
  quote: 'Quote',
  quoteNote: 'Each line goes on the bill as it is lent. Tap one to change its price.',
  noRentNote: 'Rent shows here once something is planned or lent.',
  planned: 'Planned, not lent yet',
  plannedNote: 'This goes on the bill as it is lent.',
  charges: 'Charges and payments',
  tax: (percent: string): string => `Tax at ${percent}%`,
  taxOn: (amount: string): string => `On ${amount}`,
  owedToBorrower: 'In the borrower’s favour',
  addCharge: 'Add charge',
  addPayment: 'Add payment',
  remove: 'Take off the bill',
  removed: (name: string): string => `${name} taken off the bill`,
  undoExtension: 'Undo the extension and its fee',
  chargeOrDiscount: 'Charge or discount',
  record: { payment: 'Record payment', deposit: 'Record deposit', refund: 'Record refund' },
  kind: 'Kind',
  amount: 'Amount',
  note: 'Note',
  chargePlaceholder: 'Delivery, set-up, cleaning',
  paymentPlaceholder: 'Cash, transfer, a reference',
  percent: (percent: number): string => `${percent}%`,
  discountHint: (rent: string): string => `An amount, or a share of the rent of ${rent}.`,
  wholeBalance: (amount: string): string => `In full: ${amount}`,
  depositHint: 'A deposit is held apart until you apply or refund it.',
  bookkeeping: 'This only keeps the books. No money is moved.',
};

export const depositText = {
  title: 'Deposit',
  taken: 'Taken',
  applied: 'Applied',
  refunded: 'Refunded',
  held: 'Held',
  note: 'It is kept apart from the balance until it is applied to the bill, or refunded.',
  take: 'Take a deposit',
  apply: 'Apply deposit',
  refund: 'Refund deposit',
};

export const proposalText = {
  title: 'Proposed charges',
  note: 'Not on the bill yet. Tap a line to change its amount or waive it.',
  closedNote: 'None of these is on the bill. Reopen the session to add or waive them.',
  closeAnyway: {
    title: 'Close without the proposed charges?',
    message: 'They are under Bill, where you can add or waive each one.',
    confirmLabel: 'Close anyway',
  },
  waiting: (count: number): string => `${plural(count, 'proposal')} for the bill`,
  addSum: (amount: string): string => `Add ${amount} to the bill`,
  creditSum: (amount: string): string => `Take ${amount} off the bill`,
  accept: 'Add to the bill',
  waive: 'Waive',
  waived: (name: string): string => `${name} waived`,
  accepted: (count: number): string => `${plural(count, 'charge')} added`,
  noAmount: 'Set amount',
  late: 'Rent past the due date',
  working: 'How it adds up',
  settled: 'Already charged or waived',
  noLongerOwed: 'no longer owed',
  harm: (units: string, state: string): string => `${units}, ${state}`,
};

export const priceText = {
  price: 'Price per unit',
  hint: (listed: string): string => `For this session only. In the catalogue: ${listed}.`,
  unit: 'Charged',
  units: { day: 'Per day', event: 'Per event' },
  rate: (price: string, unit: 'day' | 'event'): string => `${price} per ${unit}`,
  none: 'no price',
};
