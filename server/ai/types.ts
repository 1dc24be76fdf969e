import type { ReceiptReply, SuggestReply } from '@/core/assist/wire';

export interface AssistContext {
  /** The names of the organisation's categories. No other category is ever proposed. */
  categories: readonly string[];
  signal: AbortSignal;
}

/** Reads photos. Null means that the photo gave nothing worth proposing. */
export interface Assistant {
  suggest(photo: Buffer, context: AssistContext): Promise<SuggestReply | null>;
  readReceipt(photo: Buffer, context: AssistContext): Promise<ReceiptReply | null>;
  close(): Promise<void>;
}

/** The photo was not judged, so a later try may succeed. The message holds no user content. */
export class AssistantUnavailable extends Error {}
