import { categoryNamedIn } from './categories';
import { readLabel } from './label';
import { createEngine, type Recognise } from './ocr/engine';
import { toGrey, type Grey } from './ocr/image';
import { decodePhoto } from './photo';
import { readReceipt } from './receipt/read';
import { receiptOf } from './receipt/reply';
import type { Assistant } from './types';

const MOST_PIXELS = 8_000_000;

/** The default assistant. It reads print, and knows nothing of what things look like. */
export function createPrintReader(): Assistant {
  const engine = createEngine();

  function read<Value>(
    reader: (image: Grey, recognise: Recognise) => Promise<Value>,
    photo: Buffer,
    signal: AbortSignal,
  ): Promise<Value | null> {
    return engine.run(signal, async (recognise) => {
      const image = await decodePhoto(photo, MOST_PIXELS, toGrey);
      return image && reader(image, recognise);
    });
  }

  return {
    async suggest(photo, { categories, signal }) {
      const label = await read(readLabel, photo, signal);
      if (!label) return null;
      const category =
        categoryNamedIn(label.title, categories) ?? categoryNamedIn(label.details, categories);
      return { ...label, category };
    },
    async readReceipt(photo, { categories, signal }) {
      const purchases = (await read(readReceipt, photo, signal)) ?? [];
      return receiptOf(
        purchases.map((each) => ({ ...each, category: categoryNamedIn(each.title, categories) })),
      );
    },
    close: engine.close,
  };
}
