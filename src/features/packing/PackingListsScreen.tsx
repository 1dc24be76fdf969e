import { useRouter } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { packingLists } from '@/core/packing/lists';
import { packingProgress } from '@/core/packing/rows';
import type { PackingList } from '@/core/records/registry';
import { Screen } from '@/features/shell/Screen';
import { useCatalogue } from '@/hooks/useCatalogue';
import { packingText as text } from '@/i18n/packing';
import { Button, Empty, List, Row, space, type Action } from '@/ui';
import { ListDetailsSheet } from './ListDetailsSheet';
import { PackingProgress } from './PackingProgress';

export function PackingListsScreen(): ReactElement {
  const router = useRouter();
  const db = useCatalogue();
  const [creating, setCreating] = useState(false);
  const lists = packingLists(db);
  const create: Action = { label: text.newList, icon: 'plus', onPress: () => setCreating(true) };

  function renderList({ id, name, eventLabel }: PackingList): ReactElement {
    const progress = packingProgress(db, id);
    const phrases = [name, eventLabel, text.progress(progress.packed, progress.total)];
    return (
      <Row
        title={name}
        meta={eventLabel}
        label={phrases.filter(Boolean).join(', ')}
        onPress={() => router.push(`/packing/${id}`)}
      >
        {/* Keyed, so that a recycled row does not slide from another list's progress. */}
        <View key={id} aria-hidden style={styles.progress}>
          <PackingProgress {...progress} />
        </View>
      </Row>
    );
  }

  return (
    <Screen
      title={text.title}
      back="/more"
      scroll={false}
      footer={lists.length > 0 && <Button {...create} />}
    >
      <List
        data={lists}
        keyOf={({ id }) => id}
        renderRow={renderList}
        empty={<Empty {...text.noLists} icon="clipboard-list-outline" actions={[create]} />}
      />
      {creating && <ListDetailsSheet onClose={() => setCreating(false)} />}
    </Screen>
  );
}

const styles = StyleSheet.create({ progress: { marginTop: space.xs } });
