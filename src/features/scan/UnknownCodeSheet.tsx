import { useRouter } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { findByCode, nearMatches, type Coded } from '@/core/catalogue/codes';
import { placeTrail } from '@/core/catalogue/places';
import { useCatalogue } from '@/hooks/useCatalogue';
import { useWorkspace } from '@/hooks/useWorkspace';
import { codedNames, scanText as text, clippedCode } from '@/i18n/scan';
import { Button, Column, Group, IconTile, Inline, Sheet, sizes, Text } from '@/ui';
import { ItemPicker } from '../items/ItemPicker';
import { PlacePicker } from '../places/PlacePicker';
import { CodedRow } from './CodedRow';
import { useAssignCode } from './useAssignCode';

interface Props {
  code: string;
  /** Where a new item would go. */
  placeId?: string;
  /** The user says that this record was meant. */
  onMatch(record: Coded): void;
  onAssigned(record: Coded): void;
  onClose(): void;
}

export function UnknownCodeSheet({
  code,
  placeId,
  onMatch,
  onAssigned,
  onClose,
}: Props): ReactElement {
  const router = useRouter();
  const db = useCatalogue();
  const { device } = useWorkspace();
  const assign = useAssignCode();
  const [picking, setPicking] = useState<'item' | 'place' | null>(null);
  // The code's own holder may arrive by sync while this is open.
  const holder = findByCode(db, code);
  const matches = holder ? [holder] : nearMatches(db, code);

  async function assignTo(record: Coded | undefined): Promise<void> {
    if (!record || !(await assign(record, code))) return;
    onClose();
    onAssigned(record);
  }

  function startItem(): void {
    onClose();
    // The router decodes a parameter once more than it encodes it, which spoils a code with a %.
    const params = { code: encodeURIComponent(code), ...(placeId && { placeId }) };
    router.push({ pathname: '/item/new', params });
  }

  return (
    <Sheet title={text.unknownCode} onClose={onClose}>
      <Inline gap="md">
        <IconTile name="qrcode" tone="amber" size={sizes.thumbnail} />
        <Column gap="none" grow>
          <Text variant="strong" selectable>
            {clippedCode(code)}
          </Text>
          <Text variant="meta">{text.unknown}</Text>
        </Column>
      </Inline>
      {matches.length > 0 && (
        <Group title={text.nearMatches}>
          {matches.map((record) => (
            <CodedRow
              key={record.id}
              record={record}
              meta={`${codedNames[record.type]} · ${record.qrCode}`}
              onPress={() => {
                onClose();
                onMatch(record);
              }}
            />
          ))}
        </Group>
      )}
      <Column gap="sm">
        <Button label={text.assignToItem} onPress={() => setPicking('item')} />
        <Button variant="secondary" label={text.newItem} onPress={startItem} />
        <Button variant="text" label={text.assignToPlace} onPress={() => setPicking('place')} />
      </Column>
      {picking === 'item' && (
        <ItemPicker
          title={text.assignToItem}
          onPick={([item]) => assignTo(item)}
          onClose={() => setPicking(null)}
        />
      )}
      {picking === 'place' && (
        <PlacePicker
          title={text.assignToPlace}
          onPick={(placement) => assignTo(placeTrail(device.data().db, placement).pop())}
          onClose={() => setPicking(null)}
        />
      )}
    </Sheet>
  );
}
