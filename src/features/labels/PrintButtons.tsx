import { useState, type ReactElement } from 'react';
import { settingsOf } from '@/core/catalogue/organisation';
import { blankLabels, prepareLabels } from '@/core/labels/labels';
import { sheetsHtml } from '@/core/labels/sheet';
import { useWorkspace } from '@/hooks/useWorkspace';
import { describeFailure } from '@/i18n/common';
import { sheetText as text } from '@/i18n/labels';
import { canSharePdf, printHtml, sharePdf } from '@/services/print/print';
import { Button, Inline, useToast } from '@/ui';
import type { LabelStock } from './useLabelStock';

const outputs = { print: printHtml, share: sharePdf };

interface Props {
  /** Names the file. */
  title: string;
  /** One label for each. Those that have no code are given one. */
  ids: readonly string[];
  blanks?: number;
  stock: LabelStock;
  disabled?: boolean;
}

export function PrintButtons({ title, ids, blanks = 0, stock, disabled }: Props): ReactElement {
  const { device } = useWorkspace();
  const toast = useToast();
  const [busy, setBusy] = useState<keyof typeof outputs | null>(null);
  const refuse = (message: string): void => toast(message, { error: true });

  async function send(output: typeof printHtml): Promise<void> {
    // Thousands of codes take seconds to draw, so the spinner is shown first.
    await new Promise((drawn) => setTimeout(drawn, 20));
    const owner = settingsOf(device.data().db).name;
    const prepared = device.run(prepareLabels, { ids, owner });
    if (!prepared.ok) return refuse(describeFailure(prepared.failure));
    const labels = [...prepared.value, ...blankLabels(blanks, owner, device.newId)];
    const page = sheetsHtml({ ...stock, title, labels });
    if (!page.ok) return refuse(text.tooDense(page.failure.label.name || page.failure.label.code));
    await output({ title, html: page.value, paper: stock.paper, marginMm: 0 });
  }

  const press = (output: keyof typeof outputs) => ({
    grow: true,
    busy: busy === output,
    disabled: disabled || busy !== null,
    async onPress() {
      setBusy(output);
      await send(outputs[output]).catch(() => refuse(text.failed));
      setBusy(null);
    },
  });

  return (
    <Inline wrap>
      <Button
        {...press('share')}
        variant="secondary"
        icon={canSharePdf ? 'share-variant-outline' : 'file-pdf-box'}
        label={canSharePdf ? text.share : text.savePdf}
      />
      <Button {...press('print')} icon="printer-outline" label={text.print} />
    </Inline>
  );
}
