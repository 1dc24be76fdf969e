import { useState, type ReactElement } from 'react';
import { codeKey } from '@/core/catalogue/codeKey';
import { checkCode, findByCode, mintCode, type CodedType } from '@/core/catalogue/codes';
import { useCatalogueValue } from '@/hooks/useCatalogue';
import { useWorkspace } from '@/hooks/useWorkspace';
import { common } from '@/i18n/common';
import { codeText as text } from '@/i18n/scan';
import { Button, Column, Inline, Notice, TextField, useConfirm } from '@/ui';
import { describeCodeFailure } from './describeCodeFailure';
import { StickerSheet } from './StickerSheet';

interface Props {
  value: string;
  onChange(code: string): void;
  type: CodedType;
  error?: string;
}

/** A record's code, which is typed, scanned from a sticker or newly made. */
export function CodeField({ value, onChange, type, error }: Props): ReactElement {
  const { device } = useWorkspace();
  const confirm = useConfirm();
  const [scanning, setScanning] = useState(false);
  const [typing, setTyping] = useState(false);
  // Codes are unique, so the one that the form opened with names the record being edited.
  const [owner] = useState(() => (value ? findByCode(device.data().db, value) : undefined));
  const printed = owner?.qrCode;
  const replaced = !!printed && codeKey(printed) !== codeKey(value);
  const clash = useCatalogueValue((db) => {
    const checked = checkCode(db, value, owner?.id);
    return checked.ok ? undefined : describeCodeFailure(checked.failure);
  });

  const afterAsking = (replace: () => void) => async (): Promise<void> => {
    if (!printed || replaced || (await confirm(text.replaceQuestion(printed)))) replace();
  };

  return (
    <Column gap="sm">
      <TextField
        label={text.label}
        hint={value ? undefined : text.hint}
        // On the way to "S-12", the code "S-1" is no mistake.
        error={error ?? (typing ? undefined : clash)}
        value={value}
        onChange={onChange}
        onFocus={() => setTyping(true)}
        onBlur={() => setTyping(false)}
        autoCapitalize="none"
        autoComplete="off"
        autoCorrect={false}
      />
      {replaced && (
        <Notice
          tone="amber"
          message={text.replaceQuestion(printed).message}
          actions={[{ label: common.undo, onPress: () => onChange(printed) }]}
        />
      )}
      <Inline wrap>
        <Button
          grow
          compact
          variant="secondary"
          icon="line-scan"
          label={text.scan}
          onPress={afterAsking(() => setScanning(true))}
        />
        <Button
          grow
          compact
          variant="secondary"
          icon="qrcode-plus"
          label={text.mint}
          onPress={afterAsking(() => onChange(mintCode(type, device.newId())))}
        />
      </Inline>
      {scanning && (
        <StickerSheet ownerId={owner?.id} onCode={onChange} onClose={() => setScanning(false)} />
      )}
    </Column>
  );
}
