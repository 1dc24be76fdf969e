import { clearTimeout, setTimeout } from 'node:timers';
import english from '@tesseract.js-data/eng';
import { createWorker, OEM, PSM, type Bbox, type Worker } from 'tesseract.js';
import { AssistantUnavailable } from '../types';

export interface Word {
  text: string;
  /** From 0 to 100. */
  confidence: number;
  bbox: Bbox;
}
export type TextLine = Word[];

/** A receipt is one block of rows. A label's words are scattered among other things. */
export type Arrangement = 'rows' | 'scattered';
export type Recognise = (png: Buffer, arrangement: Arrangement) => Promise<TextLine[]>;

interface Engine {
  /** Runs one task at a time, and refuses at once when too many are waiting. */
  run<Value>(signal: AbortSignal, task: (recognise: Recognise) => Promise<Value>): Promise<Value>;
  close(): Promise<void>;
}

const MOST_TASKS = 6;
/** The reader holds over 100 MB, and most days nobody sends a receipt. */
const IDLE_MS = 5 * 60_000;
const MODES = { rows: PSM.SINGLE_BLOCK, scattered: PSM.SPARSE_TEXT };

/** Tesseract in a thread of its own, which starts with the first photo. */
export function createEngine(): Engine {
  let worker: Promise<Worker> | undefined;
  let turn: Promise<unknown> = Promise.resolve();
  let tasks = 0;
  let idle: NodeJS.Timeout | undefined;

  async function stopWorker(): Promise<void> {
    const stopping = worker;
    worker = undefined;
    await stopping?.then(({ terminate }) => terminate()).catch(() => undefined);
  }

  async function recognise(png: Buffer, mode: PSM, signal: AbortSignal): Promise<TextLine[]> {
    signal.throwIfAborted();
    try {
      const reader = await until(signal, (worker ??= startWorker()));
      await until(signal, reader.setParameters({ tessedit_pageseg_mode: mode }));
      const { data } = await until(signal, reader.recognize(png, {}, { blocks: true }));
      const lines = (data.blocks ?? []).flatMap((block) =>
        block.paragraphs.flatMap((p) => p.lines),
      );
      return lines.map(({ words }) =>
        words.map(({ text, confidence, bbox }) => ({ text, confidence, bbox })),
      );
    } catch (error) {
      // Tesseract cannot be interrupted, and would hold up the next photo.
      await stopWorker();
      throw error;
    }
  }

  return {
    async run(signal, task) {
      if (tasks >= MOST_TASKS) throw new AssistantUnavailable('Too many photos are waiting');
      tasks++;
      clearTimeout(idle);
      const result = turn.then(() => {
        signal.throwIfAborted();
        return task((png, arrangement) => recognise(png, MODES[arrangement], signal));
      });
      turn = Promise.allSettled([result]).then(() => {
        if (--tasks === 0) idle = setTimeout(stopWorker, IDLE_MS).unref();
      });
      return until(signal, result);
    },
    async close() {
      await turn;
      clearTimeout(idle);
      await stopWorker();
    },
  };
}

function startWorker(): Promise<Worker> {
  // Without an `errorHandler` a failure is thrown where nothing can catch it.
  return new Promise((resolve, errorHandler) => {
    const options = { langPath: `${english.langPath}_best_int`, cacheMethod: 'none', errorHandler };
    const settings = 'user_defined_dpi 300\ntessedit_do_invert 0\ndebug_file /dev/null';
    createWorker(english.code, OEM.LSTM_ONLY, options, settings).then(resolve, errorHandler);
  });
}

function until<Value>(signal: AbortSignal, work: Promise<Value>): Promise<Value> {
  return new Promise((resolve, reject) => {
    const giveUp = (): void => reject(new AssistantUnavailable('Reading the photo took too long'));
    if (signal.aborted) giveUp();
    signal.addEventListener('abort', giveUp);
    work.then(resolve, reject).finally(() => signal.removeEventListener('abort', giveUp));
  });
}
