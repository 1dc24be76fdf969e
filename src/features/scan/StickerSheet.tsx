import type { ReactElement } from 'react';
import { checkCode } from '@/core/catalogue/codes';
import { useWorkspace } from '@/hooks/useWorkspace';
import { codeText } from '@/i18n/scan';
import { Sheet } from '@/ui';
import { describeCodeFailure } from './describeCodeFailure';
import { ScanSurface, type ScanFeedback } from './ScanSurface';

interface Props {
  /** The record that the sticker is for, which may already hold it. */
  ownerId?: string;
  onCode(code: string): void;
  onClose(): void;
}

/** Scans until it meets a code that nothing else holds, then closes. */
export function StickerSheet({ ownerId, onCode, onClose }: Props): ReactElement {
  const { device } = useWorkspace();

  function check(code: string): ScanFeedback | 'green' {
    const checked = checkCode(device.data().db, code, ownerId);
    if (!checked.ok) return { tone: 'red', message: describeCodeFailure(checked.failure) };
    onClose();
    onCode(code);
    return 'green';
  }

  return (
    <Sheet title={codeText.scan} scroll={false} onClose={onClose}>
      <ScanSurface hint={codeText.aimAtSticker} onCode={check} />
    </Sheet>
  );
}
