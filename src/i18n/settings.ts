export const settingsText = { saved: 'Settings saved' };

export const warningText = {
  title: 'Warnings',
  intro: 'These decide what the Check tab and the item list flag, for the whole team.',
  expiry: 'Warn before expiry',
  expiryHint: 'With 0, an item is flagged from the day that it expires.',
  days: 'days',
  lowStock: 'Warn of low stock',
  lowStockHint: 'When fewer are available than the item’s par level',
};

export const businessText = {
  title: 'Business settings',
  name: 'Organisation name',
  details: 'Business details',
  detailsHint: 'Address, phone and tax number, as printed on hand-over notes and statements.',
  currency: 'Currency',
  currencyHint: 'Three letters, such as USD, EUR or GBP.',
  badCurrency: 'Enter three letters, such as USD, EUR or GBP',
  timeZone: 'Time zone',
  timeZoneHint: 'Due dates and rental days follow its clock.',
  findCity: 'Search for a city',
  taxRate: 'Tax rate',
  taxRateHint: 'Added to rental bills. Leave it empty for no tax.',
  oldBills:
    'A session keeps the currency, time zone and tax rate that it started with, so no existing bill changes.',
};
