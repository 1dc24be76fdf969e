import type { ReactElement } from 'react';
import type { Catalogue } from '@/core/data/catalogue';
import { outText } from '@/i18n/lending';
import { Empty } from '@/ui';

export interface ListingProps {
  db: Catalogue;
  now: number;
  query: string;
  onClearQuery(): void;
}

export function NoMatch({ onShowAll }: { onShowAll(): void }): ReactElement {
  const actions = [{ label: outText.showAll, onPress: onShowAll }];
  return <Empty icon="magnify" tone="neutral" {...outText.noMatch} actions={actions} />;
}
