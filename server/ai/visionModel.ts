import { z } from 'zod';
import { suggestReply } from '@/core/assist/wire';
import { limits } from '@/core/limits';
import { nameKey, tidy } from '@/core/text/fold';
import { decodePhoto } from './photo';
import { receiptOf } from './receipt/reply';
import { AssistantUnavailable, type Assistant, type AssistContext } from './types';

interface VisionSettings {
  url: string;
  model: string;
  apiKey?: string;
}

interface Question<Answer> {
  name: string;
  prompt: string;
  answer: z.ZodType<Answer>;
  pixels: number;
}

const text = z.string().nullable().default(null);

const itemQuestion = {
  name: 'item',
  pixels: 1_000_000,
  prompt: `This photo is for a stock catalogue. Give "title", a short name for the main object, its \
"category", and "details": colour, material, brand, model and size, as far as they can be seen. \
Do not guess. If no object can be made out, "title" is null.`,
  answer: z.object({ title: text, category: text, details: text }),
};

// Models copy printed figures better than they divide them, so the unit price is worked out here.
const receiptQuestion = {
  name: 'receipt',
  pixels: 2_000_000,
  prompt: `List the products on this receipt as "items". For each give its "title" as printed, its \
"quantity", "lineTotal" (paid for the whole line after its discount, or null if unreadable) and its \
"category". Leave out totals, tax, delivery and payment. Do not guess. If this is not a receipt, \
"items" is empty.`,
  answer: z.object({
    items: z.array(
      z.object({
        title: z.string(),
        quantity: z.number(),
        lineTotal: z.number().nullable(),
        category: text,
      }),
    ),
  }),
};

const completion = z.object({
  choices: z.array(z.object({ message: z.object({ content: z.string().nullish() }) })),
});

/** Asks the team's own Ollama or llama.cpp server, through the chat API that both offer. */
export function createVisionModel(settings: VisionSettings): Assistant {
  return {
    async suggest(photo, context) {
      const answer = await ask(settings, itemQuestion, photo, context);
      if (!answer) return null;
      const reply = { ...named(answer, context), details: answer.details?.trim() ?? '' };
      return suggestReply.safeParse(reply).data ?? null;
    },
    async readReceipt(photo, context) {
      const answer = await ask(settings, receiptQuestion, photo, context);
      return receiptOf(
        (answer?.items ?? []).map(({ quantity, lineTotal, ...line }) => ({
          ...named(line, context),
          // Goods sold by weight or length are one item.
          quantity: Number.isInteger(quantity) ? quantity : 1,
          amount: lineTotal === null ? null : Math.round(lineTotal * 100),
        })),
      );
    },
    close: async () => undefined,
  };
}

function named(
  { title, category }: Record<'title' | 'category', string | null>,
  { categories }: AssistContext,
): { title: string; category: string | null } {
  return {
    title: tidy(title ?? '').slice(0, limits.nameLength),
    category: categories.find((name) => nameKey(name) === nameKey(category ?? '')) ?? null,
  };
}

async function ask<Answer>(
  settings: VisionSettings,
  { name, prompt, answer, pixels }: Question<Answer>,
  photo: Buffer,
  { categories, signal }: AssistContext,
): Promise<Answer | null> {
  const jpeg = await decodePhoto(photo, pixels, (image) => image.jpeg().toBuffer());
  if (!jpeg) return null;
  const choice = `A category is one of ${JSON.stringify(categories)}, or null. Answer in JSON.`;
  const content = [
    { type: 'image_url', image_url: { url: `data:image/jpeg;base64,${jpeg.toString('base64')}` } },
    { type: 'text', text: `${prompt} ${choice}` },
  ];
  const said = await complete(settings, signal, {
    messages: [{ role: 'user', content }],
    response_format: { type: 'json_schema', json_schema: { name, schema: z.toJSONSchema(answer) } },
  });
  try {
    // Some models wrap their JSON in a code fence, whatever the schema says.
    return answer.parse(JSON.parse(said.slice(said.indexOf('{'), said.lastIndexOf('}') + 1)));
  } catch {
    return null;
  }
}

async function complete(
  { url, model, apiKey }: VisionSettings,
  signal: AbortSignal,
  request: object,
): Promise<string> {
  const root = url.replace(/(\/v1(\/chat\/completions)?)?\/?$/, '');
  const response = await fetch(`${root}/v1/chat/completions`, {
    method: 'POST',
    headers: {
      'Content-Type': 'application/json',
      ...(apiKey && { Authorization: `Bearer ${apiKey}` }),
    },
    body: JSON.stringify({ model, temperature: 0, stream: false, ...request }),
    // Photos go to the configured address and nowhere else.
    redirect: 'manual',
    signal,
  }).catch(() => {
    throw new AssistantUnavailable('The vision server did not answer');
  });
  const reply = completion.safeParse(await response.json().catch(() => null));
  if (!response.ok || !reply.success) {
    throw new AssistantUnavailable(
      `The vision server gave no completion (HTTP ${response.status})`,
    );
  }
  return reply.data.choices[0]?.message.content ?? '';
}
