import type { ReactElement } from 'react';
import type { Clash } from '@/core/lending/availability';
import { firstFew, planText } from '@/i18n/lending';
import { Notice } from '@/ui';
import { useSession } from './SessionScope';
import { describeClash } from './wording';

export function ClashNotice({
  clashes,
}: {
  clashes: readonly (Clash | undefined)[];
}): ReactElement | null {
  const { db, now } = useSession();
  const lines = clashes.flatMap((clash) => (clash ? describeClash(db, clash, now) : []));
  if (lines.length === 0) return null;
  return <Notice tone="amber" title={planText.clashTitle} message={firstFew(lines).join('\n')} />;
}
