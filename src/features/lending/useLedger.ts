import type { Command } from '@/core/data/transaction';
import type { Entry } from '@/core/lending/entries';
import { undoEntries } from '@/core/lending/undo';
import type { Result } from '@/core/result';
import { useRun } from '@/hooks/useWorkspace';
import { useToast } from '@/ui';
import { explain, type LendingFailure } from './failures';

interface Ledger {
  /** Runs a command that has no form, so a refusal goes in a toast. */
  attempt<Input, Value>(
    command: Command<Input, Value, LendingFailure>,
    input: Input,
  ): Result<Value, LendingFailure>;
  /** Says what was recorded, and offers to undo it. */
  announce(message: string, entries: readonly Entry[]): void;
}

export function useLedger(): Ledger {
  const run = useRun();
  const toast = useToast();
  const attempt: Ledger['attempt'] = (command, input) => {
    const result = run(command, input);
    if (!result.ok) toast(explain(result.failure), { error: true });
    return result;
  };
  return {
    attempt,
    announce: (message, entries) =>
      toast(message, { undo: () => attempt(undoEntries, { entries }) }),
  };
}
