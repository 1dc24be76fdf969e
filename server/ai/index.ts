import { z } from 'zod';
import type { Assistant } from './types';
import type { VisionSettings } from './visionModel';

type Environment = Record<string, string | undefined>;

/** Throws on settings that cannot work. Nothing heavy is loaded before the first photo. */
export function createAssistant(env: Environment): Assistant {
  const vision = visionSettings(env);
  let loading: Promise<Assistant> | undefined;
  const load = (): Promise<Assistant> =>
    (loading ??= vision
      ? import('./visionModel').then(({ createVisionModel }) => createVisionModel(vision))
      : import('./printReader').then(({ createPrintReader }) => createPrintReader()));

  return {
    suggest: async (photo, context) => (await load()).suggest(photo, context),
    readReceipt: async (photo, context) => (await load()).readReceipt(photo, context),
    close: async () => (await loading)?.close(),
  };
}

function visionSettings(env: Environment): VisionSettings | null {
  const [url, model] = [env.VISION_URL?.trim(), env.VISION_MODEL?.trim()];
  if (!url && !model) return null;
  if (!url || !model) throw new Error('Set both VISION_URL and VISION_MODEL, or neither');
  if (!z.url({ protocol: /^https?$/ }).safeParse(url).success) {
    throw new Error('VISION_URL must start with http:// or https://');
  }
  return { url, model, apiKey: env.VISION_API_KEY?.trim() };
}
