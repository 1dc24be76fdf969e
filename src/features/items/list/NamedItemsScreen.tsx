import { useLocalSearchParams, useRouter } from 'expo-router';
import { useMemo, type ReactElement } from 'react';
import type { NamedType } from '@/core/catalogue/named';
import { getLive } from '@/core/data/catalogue';
import { NotFound } from '@/features/shell/NotFound';
import { useCatalogueValue } from '@/hooks/useCatalogue';
import { namedItemsText as text } from '@/i18n/itemList';
import { namedText } from '@/i18n/taxonomy';
import { Empty } from '@/ui';
import { namedFilters } from './FilterSheet';
import { ItemBrowser } from './ItemBrowser';

/** The items of one category or tag. */
export function NamedItemsScreen({ type }: { type: NamedType }): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  const router = useRouter();
  const named = useCatalogueValue((db) => getLive(db, type, id));
  const scope = useMemo(() => ({ [namedFilters[type]]: [id] }), [type, id]);
  const back = type === 'tag' ? '/tags' : '/categories';
  if (!named) return <NotFound what={namedText[type].one.toLowerCase()} back={back} />;
  return (
    <ItemBrowser
      title={named.name}
      subtitle={namedText[type].one}
      back={back}
      scope={scope}
      empty={
        <Empty
          icon="package-variant"
          title={text.emptyTitle}
          message={text.emptyMessage(named.name)}
          actions={[{ label: text.toItems, onPress: () => router.dismissTo('/items') }]}
        />
      }
    />
  );
}
