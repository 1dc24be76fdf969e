import type { ReactElement } from 'react';
import type { Catalogue } from '@/core/data/catalogue';
import { faultsOf } from '@/core/items/faults';
import type { Condition, Item } from '@/core/records/registry';
import { useCatalogueValue } from '@/hooks/useCatalogue';
import { conditionNames, itemText } from '@/i18n/items';
import { Badge, type Tone } from '@/ui';

export const conditionTones: Record<Condition, Tone> = {
  ok: 'green',
  damaged: 'amber',
  broken: 'red',
  missing: 'red',
};

export function describeCondition(db: Catalogue, item: Item): { label: string; tone: Tone } {
  const faults = faultsOf(db, item);
  const words = faults.map(({ condition, units }) => itemText.fault(condition, units));
  return {
    label: words.join(' · ') || conditionNames.ok,
    tone: conditionTones[faults[0]?.condition ?? 'ok'],
  };
}

export function ConditionBadge({ item }: { item: Item }): ReactElement {
  return <Badge {...useCatalogueValue((db) => describeCondition(db, item))} />;
}
