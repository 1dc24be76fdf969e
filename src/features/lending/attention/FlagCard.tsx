import { useRouter } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import type { Catalogue } from '@/core/data/catalogue';
import { sessionsIn, type Flag } from '@/core/lending/attention';
import { settleFlag } from '@/core/lending/remedies';
import { attentionText as text } from '@/i18n/lendingHistory';
import {
  Button,
  Card,
  Chip,
  Chips,
  Column,
  IconTile,
  Inline,
  space,
  Text,
  useColors,
  useToast,
} from '@/ui';
import { sessionHref } from '../links';
import { useLedger } from '../useLedger';
import { describeFlag } from './describeFlag';

export function FlagCard({ db, flag }: { db: Catalogue; flag: Flag }): ReactElement {
  const router = useRouter();
  const toast = useToast();
  const { attempt } = useLedger();
  const { outline } = useColors();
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
        <Column key={index} gap="none" style={[styles.evidence, { borderColor: outline }]}>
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
        {'item' in flag && (
          <Chip
            label={flag.item.title}
            accessibilityLabel={text.openItem(flag.item.title)}
            trailingIcon="chevron-right"
            onPress={() => router.push(`/item/${flag.item.id}`)}
          />
        )}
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

const styles = StyleSheet.create({ evidence: { borderLeftWidth: 3, paddingLeft: space.md } });
