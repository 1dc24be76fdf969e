import { useRouter } from 'expo-router';
import { useState, type ReactElement } from 'react';
import type { Named, NamedType } from '@/core/catalogue/named';
import { deleteNamed, itemsUnder, listNamed, restoreNamed } from '@/core/items/taxonomy';
import { searchNames } from '@/core/search/search';
import { Screen } from '@/features/shell/Screen';
import { useCatalogue } from '@/hooks/useCatalogue';
import { useRun } from '@/hooks/useWorkspace';
import { common, describeFailure } from '@/i18n/common';
import { namedText, taxonomyText } from '@/i18n/taxonomy';
import { Button, Empty, List, Menu, Row, SearchField, Text, useToast } from '@/ui';
import { NameSheet } from './NameSheet';

const icons = { category: 'shape-outline', tag: 'tag-outline' } as const;

/** All categories, or all tags. */
export function TaxonomyScreen({ type }: { type: NamedType }): ReactElement {
  const db = useCatalogue();
  const router = useRouter();
  const run = useRun();
  const toast = useToast();
  const [query, setQuery] = useState('');
  const [editing, setEditing] = useState<{ named?: Named }>();
  const text = namedText[type];
  const all = listNamed(db, type);
  const hasAny = all.length > 0;
  const add = { label: text.add, icon: 'plus', onPress: () => setEditing({}) } as const;

  function remove(named: Named): void {
    const result = run(deleteNamed, named);
    if (!result.ok) return toast(describeFailure(result.failure), { error: true });
    toast(taxonomyText.deleted(named.name), { undo: () => run(restoreNamed, named) });
  }

  function renderRow(named: Named): ReactElement {
    return (
      <Row
        icon={icons[type]}
        title={named.name}
        meta={taxonomyText.itemCount(itemsUnder(db, named).length)}
        onPress={() => router.push(`/${type}/${named.id}`)}
        controls={
          <Menu
            title={named.name}
            actions={[
              {
                label: common.rename,
                icon: 'pencil-outline',
                onPress: () => setEditing({ named }),
              },
              {
                label: common.delete,
                icon: 'trash-can-outline',
                danger: true,
                onPress: () => remove(named),
              },
            ]}
          />
        }
      />
    );
  }

  return (
    <Screen
      title={text.many}
      back="/more"
      scroll={!hasAny}
      toolbar={hasAny && <SearchField label={text.search} value={query} onChange={setQuery} />}
      footer={hasAny && <Button {...add} />}
    >
      {hasAny ? (
        <List
          data={searchNames(all, query)}
          keyOf={({ id }) => id}
          renderRow={renderRow}
          empty={
            <Text color="quiet" align="center">
              {common.noMatches}
            </Text>
          }
        />
      ) : (
        <Empty
          icon={icons[type]}
          title={text.emptyTitle}
          message={text.emptyMessage}
          actions={[add]}
        />
      )}
      {editing && <NameSheet type={type} {...editing} onClose={() => setEditing(undefined)} />}
    </Screen>
  );
}
