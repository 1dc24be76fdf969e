import { common } from './common';

export const moreText = {
  onTheJob: 'On the job',
  catalogue: 'Catalogue',
  organisation: 'Organisation',
  links: {
    packing: { title: 'Packing lists', meta: 'What goes to each event' },
    tutorials: { title: 'Tutorials', meta: 'Step-by-step crew guides' },
    putAway: { title: 'Put away', meta: 'Scan things into their places' },
    categories: { title: 'Categories' },
    tags: { title: 'Tags' },
    labels: { title: 'Label sheets' },
    receipt: { title: 'Import receipt' },
    import: { title: 'Import spreadsheet' },
    export: { title: 'Export spreadsheet' },
    team: { title: 'Team', meta: 'Invite people and set their roles' },
    warnings: { title: 'Warnings', meta: 'Expiry and low stock' },
    business: { title: 'Business settings', meta: 'Address, currency and tax' },
  },
  version: (version = ''): string => `${common.appName} ${version}`,
};
