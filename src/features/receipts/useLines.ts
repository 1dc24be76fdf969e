import { useCallback, useRef, useState } from 'react';
import type { ReceiptLine } from '@/core/assist/wire';
import { reviewText } from '@/i18n/receipts';
import { useToast } from '@/ui';
import { newLine, readLine, type Line } from './lines';

interface Table {
  lines: Line[];
  dirty: boolean;
  /** The keys of the lines that the last `validate` refused. */
  refused: number[];
  /** Set from a refusal until the next edit. */
  focusRequest: number | undefined;
  add(): void;
  change(line: Line): void;
  remove(line: Line): void;
  validate(): boolean;
}

export function useLines(read: readonly ReceiptLine[]): Table {
  const toast = useToast();
  const [opened] = useState(() => (read.length > 0 ? read : [undefined]).map(newLine));
  const [lines, setLines] = useState(opened);
  const [refused, setRefused] = useState<number[]>([]);
  const [focusRequest, setFocusRequest] = useState<number>();
  const nextKey = useRef(opened.length);

  const change = useCallback((line: Line) => {
    setFocusRequest(undefined);
    setLines((all) => all.map((old) => (old.key === line.key ? line : old)));
  }, []);

  const remove = useCallback(
    (line: Line) => {
      setLines((all) => all.filter(({ key }) => key !== line.key));
      toast(reviewText.lineRemoved, {
        undo: () => setLines((all) => [...all, line].sort((a, b) => a.key - b.key)),
      });
    },
    [toast],
  );

  return {
    lines,
    dirty: lines !== opened,
    refused,
    focusRequest,
    change,
    remove,
    add: () => setLines([...lines, newLine(undefined, nextKey.current++)]),
    validate() {
      const bad = lines.filter((line) => !readLine(line).ok);
      setRefused(bad.map(({ key }) => key));
      setFocusRequest((request = 0) => request + 1);
      return bad.length === 0;
    },
  };
}
