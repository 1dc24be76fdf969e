import { useRouter } from 'expo-router';
import { useMemo, type ReactElement } from 'react';
import type { Catalogue } from '@/core/data/catalogue';
import { allFlags, concerns, type Subject } from '@/core/lending/attention';
import { attentionText as text } from '@/i18n/lendingHistory';
import { Row } from '@/ui';
import { attentionHref } from '../links';

/** Leads to what is in doubt: everywhere, on one session or on one item. */
export function AttentionNotice({
  db,
  ...subject
}: { db: Catalogue } & Subject): ReactElement | null {
  const router = useRouter();
  const flags = useMemo(() => allFlags(db), [db]).filter((flag) => concerns(flag, subject));
  if (flags.length === 0) return null;
  return (
    <Row
      title={text.title}
      meta={text.summary(flags.length)}
      icon="alert-circle-outline"
      danger
      onPress={() => router.push(attentionHref(subject))}
    />
  );
}
