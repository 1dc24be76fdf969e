import { useEffect, useMemo, useState } from 'react';
import { z } from 'zod';
import { labelSizes, perSheet, sheetLayouts, type SheetLayout } from '@/core/labels/layouts';
import { useAccount } from '@/hooks/useAccount';
import { deviceLocale } from '@/services/device/locale';

const KEY = 'label-stock';

const remembered = z.object({
  paper: z.enum(['a4', 'letter']),
  size: z.enum(labelSizes),
  asAppLinks: z.boolean(),
});

type Choices = z.infer<typeof remembered> & { start: number };

export interface LabelStock extends Choices {
  layout: SheetLayout;
  change(choices: Partial<Choices>): void;
}

/** The stickers in the printer. A team buys one kind, so this device remembers it. */
export function useLabelStock(): LabelStock {
  const { host } = useAccount();
  const storage = useMemo(() => host.openStorage('preferences'), [host]);
  const [chosen, setChosen] = useState<Partial<Choices>>({});

  useEffect(() => {
    storage
      .getMany([KEY])
      .then((stored) => remembered.parse(JSON.parse(stored[KEY] ?? '')))
      .then((last) => setChosen((since) => ({ ...last, ...since })))
      .catch(() => undefined);
  }, [storage]);

  const { paper = deviceLocale().paper, size = 'medium', asAppLinks = false, start = 1 } = chosen;
  const layout = sheetLayouts[paper][size];
  const choices = { paper, size, asAppLinks, start: Math.min(start, perSheet(layout)) };

  function change(patch: Partial<Choices>): void {
    const next = { ...choices, ...patch };
    setChosen(next);
    storage.setMany({ [KEY]: JSON.stringify(remembered.parse(next)) }).catch(() => undefined);
  }

  return { ...choices, layout, change };
}
