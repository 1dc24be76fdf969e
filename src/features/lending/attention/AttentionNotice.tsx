import { useRouter } from 'expo-router';
import { useMemo, type ReactElement } from 'react';
import type { Catalogue } from '@/core/data/catalogue';
import { allFlags, sessionsIn } from '@/core/lending/attention';
import { attentionText as text } from '@/i18n/lendingHistory';
import { Row } from '@/ui';

/** Leads to what offline work left in doubt: everywhere, or on one session. */
export function AttentionNotice({
  db,
  sessionId,
}: {
  db: Catalogue;
  sessionId?: string;
}): ReactElement | null {
  const router = useRouter();
  const flags = useMemo(() => allFlags(db), [db]).filter(
    (flag) => !sessionId || sessionsIn(flag).some(({ id }) => id === sessionId),
  );
  if (flags.length === 0) return null;
  return (
    <Row
      title={text.title}
      meta={text.summary(flags.length)}
      icon="alert-circle-outline"
      danger
      onPress={() => router.push('/attention')}
    />
  );
}
