import Constants from 'expo-constants';
import { useRouter, type Href } from 'expo-router';
import type { ReactElement } from 'react';
import { memberOf, settingsOf } from '@/core/catalogue/organisation';
import { useSignOut } from '@/features/account/useSignOut';
import { useReceiptsToReview } from '@/features/receipts/useReceiptsToReview';
import { Screen } from '@/features/shell/Screen';
import { useSyncLight } from '@/features/shell/SyncIndicator';
import { useCatalogueValue } from '@/hooks/useCatalogue';
import { useRole, useStoreSelector } from '@/hooks/useWorkspace';
import { accountText } from '@/i18n/account';
import { moreText as text } from '@/i18n/more';
import { receiptText } from '@/i18n/receipts';
import { shellText, tabText } from '@/i18n/shell';
import { syncText } from '@/i18n/sync';
import { roleNames } from '@/i18n/team';
import { Group, Row, Text, type IconName } from '@/ui';

type Link = [name: keyof typeof text.links, icon: IconName, href: Href];

const sections: { title: string; adminOnly?: boolean; links: Link[] }[] = [
  {
    title: text.onTheJob,
    links: [
      ['packing', 'format-list-checks', '/packing'],
      ['tutorials', 'school-outline', '/tutorials'],
      ['putAway', 'archive-arrow-down-outline', '/put-away'],
    ],
  },
  {
    title: text.catalogue,
    links: [
      ['categories', 'shape-outline', '/categories'],
      ['tags', 'tag-multiple-outline', '/tags'],
      ['labels', 'qrcode', '/labels'],
      ['receipt', 'receipt-text-outline', '/receipt'],
      ['import', 'file-import-outline', '/import'],
      ['export', 'file-export-outline', '/export'],
    ],
  },
  {
    title: text.organisation,
    adminOnly: true,
    links: [
      ['team', 'account-group-outline', '/team'],
      ['warnings', 'bell-outline', '/settings/warnings'],
      ['business', 'briefcase-outline', '/settings/business'],
    ],
  },
];

export function MoreScreen(): ReactElement {
  const router = useRouter();
  const role = useRole();
  const signOut = useSignOut();
  const organisation = useCatalogueValue((db) => settingsOf(db).name);
  const email = useStoreSelector(({ data }) => memberOf(data.db, data.meta.userId)?.email);
  const sync = useSyncLight();
  const receipts = useReceiptsToReview();
  const toReview =
    receipts > 0 && ({ meta: receiptText.toReview(receipts), tone: 'accent' } as const);
  return (
    <Screen title={tabText.names.more}>
      <Group>
        <Row
          icon="domain"
          tone="accent"
          title={organisation || text.organisation}
          meta={email && `${email} · ${roleNames[role]}`}
          onPress={() => router.push('/organisations')}
        />
        <Row
          icon={sync.icon}
          tone={sync.light}
          title={syncText.title}
          meta={shellText.light[sync.light]}
          label={syncText.title}
          onPress={() => router.push('/sync')}
        />
      </Group>
      {sections
        .filter(({ adminOnly }) => !adminOnly || role === 'admin')
        .map(({ title, links }) => (
          <Group key={title} title={title}>
            {links.map(([name, icon, href]) => (
              <Row
                key={name}
                icon={icon}
                {...text.links[name]}
                {...(name === 'receipt' && toReview)}
                onPress={() => router.push(href)}
              />
            ))}
          </Group>
        ))}
      <Group>
        <Row icon="logout" title={accountText.signOut} danger onPress={signOut} />
      </Group>
      <Text variant="meta" align="center">
        {text.version(Constants.expoConfig?.version)}
      </Text>
    </Screen>
  );
}
