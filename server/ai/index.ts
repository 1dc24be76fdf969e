import type { Settings } from '../settings';
import type { Assistant } from './types';

/** Nothing heavy is loaded before the first photo. */
export function createAssistant({
  VISION_URL: url,
  VISION_MODEL: model,
  VISION_API_KEY: apiKey,
}: Partial<Settings>): Assistant {
  let loading: Promise<Assistant> | undefined;
  const load = (): Promise<Assistant> =>
    (loading ??=
      url && model
        ? import('./visionModel').then((vision) => vision.createVisionModel({ url, model, apiKey }))
        : import('./printReader').then(({ createPrintReader }) => createPrintReader()));

  return {
    suggest: async (photo, context) => (await load()).suggest(photo, context),
    readReceipt: async (photo, context) => (await load()).readReceipt(photo, context),
    close: async () => (await loading)?.close(),
  };
}
