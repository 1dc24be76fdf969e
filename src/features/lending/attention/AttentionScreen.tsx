import { useRouter } from 'expo-router';
import { useMemo, type ReactElement } from 'react';
import type { Catalogue } from '@/core/data/catalogue';
import { allFlags, sessionsIn, settleFlag, type Flag } from '@/core/lending/attention';
import { Screen } from '@/features/shell/Screen';
import { useCatalogue } from '@/hooks/useCatalogue';
import { attentionText as text } from '@/i18n/lendingHistory';
import {
  Button,
  Card,
  Chip,
  Chips,
  Column,
  Empty,
  IconTile,
  Inline,
  List,
  Text,
  useClearedToast,
  useToast,
} from '@/ui';
import { sessionHref } from '../links';
import { useLedger } from '../useLedger';
import { describeFlag } from './describeFlag';

export function AttentionScreen(): ReactElement {
  const db = useCatalogue();
  const flags = useMemo(() => allFlags(db), [db]);
  useClearedToast();
  return (
    <Screen title={text.title} back="/out" scroll={false}>
      <List
        data={flags}
        keyOf={({ key }) => key}
        renderRow={(flag) => <FlagCard db={db} flag={flag} />}
        header={flags.length > 0 && <Text color="quiet">{text.intro}</Text>}
        empty={<Empty icon="check-circle-outline" tone="green" {...text.none} />}
      />
    </Screen>
  );
}

function FlagCard({ db, flag }: { db: Catalogue; flag: Flag }): ReactElement {
  const router = useRouter();
  const toast = useToast();
  const { attempt } = useLedger();
  const wording = describeFlag(db, flag);
  return (
    <Card>
      <Inline gap="md">
        <IconTile name="alert-circle-outline" tone="red" />
        <Text variant="heading" role="heading" aria-level={2} grow>
          {wording.title}
        </Text>
      </Inline>
      <Text>{wording.message}</Text>
      {wording.evidence.map(({ fact, detail }, index) => (
        <Column key={index} gap="none">
          <Text variant="metaStrong">{fact}</Text>
          {detail ? <Text variant="meta">{detail}</Text> : null}
        </Column>
      ))}
      <Chips>
        {sessionsIn(flag).map(({ id, borrowerName }) => (
          <Chip
            key={id}
            label={borrowerName}
            accessibilityLabel={text.openSession(borrowerName)}
            trailingIcon="chevron-right"
            onPress={() => router.push(sessionHref(id))}
          />
        ))}
      </Chips>
      <Inline wrap>
        {(['mistake', 'happened'] as const).map((verdict) => (
          <Button
            key={verdict}
            label={wording[verdict]}
            variant="secondary"
            compact
            grow
            onPress={() =>
              attempt(settleFlag, { key: flag.key, verdict }).ok && toast(text.settled)
            }
          />
        ))}
      </Inline>
    </Card>
  );
}
