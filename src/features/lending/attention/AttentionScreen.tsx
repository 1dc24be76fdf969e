import { useLocalSearchParams } from 'expo-router';
import { useMemo, type ReactElement } from 'react';
import { allFlags, concerns, type Flag, type Subject } from '@/core/lending/attention';
import { Screen } from '@/features/shell/Screen';
import { useCatalogue } from '@/hooks/useCatalogue';
import { attentionText as text } from '@/i18n/lendingHistory';
import { Empty, List, Text, useClearedToast } from '@/ui';
import { FlagCard } from './FlagCard';

/** What concerns the session or item that led here comes first. */
export function AttentionScreen(): ReactElement {
  const subject = useLocalSearchParams<Record<keyof Subject, string>>();
  const db = useCatalogue();
  const rank = (flag: Flag): number => Number(!concerns(flag, subject));
  const flags = [...useMemo(() => allFlags(db), [db])].sort((a, b) => rank(a) - rank(b));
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
