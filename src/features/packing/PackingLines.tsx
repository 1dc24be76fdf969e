import { useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { setPacked, type PackingLine } from '@/core/packing/rows';
import { stockOf } from '@/core/stock/stock';
import { Thumbnail } from '@/features/photos/Thumbnail';
import { PlacePill } from '@/features/places/PlacePill';
import { useCatalogueValue } from '@/hooks/useCatalogue';
import { useRun } from '@/hooks/useWorkspace';
import { packingRowText as text } from '@/i18n/packing';
import { Badge, Button, CheckRow, Inline, List, sizes, space } from '@/ui';
import { LineSheet } from './LineSheet';

interface Props {
  lines: readonly PackingLine[];
  header?: ReactNode;
  empty: ReactNode;
}

/** Rows that are ticked by a tap. The quantity beside each opens it for changes. */
export function PackingLines({ lines, ...list }: Props): ReactElement {
  const [editing, setEditing] = useState<PackingLine>();
  return (
    <>
      <List
        {...list}
        data={lines}
        keyOf={({ row }) => row.id}
        renderRow={(line) => <LineRow {...line} onEdit={() => setEditing(line)} />}
      />
      {editing && <LineSheet line={editing} onClose={() => setEditing(undefined)} />}
    </>
  );
}

function LineRow({ row, item, onEdit }: PackingLine & { onEdit(): void }): ReactElement {
  const run = useRun();
  const available = useCatalogueValue((db) => stockOf(db, item).available);
  const short = !row.packed && available < row.qtyNeeded && text.onlyAvailable(available);
  return (
    <CheckRow
      title={item.title}
      label={[item.title, text.needed(row.qtyNeeded), short].filter(Boolean).join(', ')}
      leading={<Thumbnail photoId={item.photoIds[0]} size={sizes.glyph} />}
      value={row.packed}
      onChange={(packed) => run(setPacked, { rowId: row.id, packed })}
      controls={
        <Button
          label={text.times(row.qtyNeeded)}
          accessibilityLabel={text.change(item.title)}
          variant="secondary"
          compact
          style={styles.quantity}
          onPress={onEdit}
        />
      }
    >
      <Inline gap="xs" wrap>
        <PlacePill placement={item} />
        {short && <Badge tone="amber" label={short} />}
      </Inline>
    </CheckRow>
  );
}

const styles = StyleSheet.create({
  quantity: { minWidth: sizes.thumbnail, marginRight: space.sm },
});
