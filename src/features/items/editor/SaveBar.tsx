import type { ReactElement } from 'react';
import type { ItemForm } from '@/core/items/form';
import { common } from '@/i18n/common';
import { editorText as text, itemFieldNames } from '@/i18n/itemEditor';
import { Button, Inline, Text, type Form } from '@/ui';

interface Props {
  form: Form<ItemForm>;
  /** What has to be settled before saving. */
  blockedBy?: string;
  onSave(): void;
  onSaveAndAdd?(): void;
}

/** Says why a save is waiting or failed, since the field itself may be scrolled out of sight. */
export function SaveBar({ form, blockedBy, onSave, onSaveAndAdd }: Props): ReactElement {
  const wrong = Object.entries(itemFieldNames)
    .filter(([name]) => form.field(name as keyof ItemForm).error)
    .map(([, label]) => label);
  const note = blockedBy ?? (wrong.length > 0 && text.check(wrong));
  const disabled = blockedBy !== undefined;
  return (
    <>
      {note ? (
        <Text variant="meta" color={disabled ? 'quiet' : 'red'} align="center">
          {note}
        </Text>
      ) : null}
      <Inline align="stretch">
        {onSaveAndAdd && (
          <Button
            grow
            variant="secondary"
            label={text.saveThenNext}
            disabled={disabled}
            onPress={onSaveAndAdd}
          />
        )}
        <Button
          grow
          label={common.save}
          disabled={disabled}
          onPress={onSave}
          style={{ flexGrow: 3, flexShrink: 0 }}
        />
      </Inline>
    </>
  );
}
