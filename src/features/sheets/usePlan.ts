import { useEffect, useState } from 'react';
import { ok, type Result } from '@/core/result';
import { planImport, type Plan } from '@/core/sheets/plan';
import type { ColumnChoice, Question } from '@/core/sheets/questions';
import { firstChoices, readRows, type ReadingFailure } from '@/core/sheets/reading';
import type { Table } from '@/core/sheets/table';
import { useWorkspace } from '@/hooks/useWorkspace';
import { nextFrame } from './nextFrame';

/** A worksheet, and all that the user has said about it. */
export interface Draft {
  table: Table;
  choices: ColumnChoice[];
  /** They stay on the screen, so that an answer can be changed. */
  asked: Question[];
}

export function draftOf(table: Table): Draft {
  return { table, choices: firstChoices(table), asked: [] };
}

export function withChoice(draft: Draft, column: number, change: Partial<ColumnChoice>): Draft {
  return {
    table: draft.table,
    choices: draft.choices.map((choice, at) => {
      if (at !== column) return choice;
      return change.target ? { target: change.target } : { ...choice, ...change };
    }),
    asked: draft.asked.filter((question) => !change.target || question.column !== column),
  };
}

/** Undefined while it is being worked out. A large file takes seconds, so it waits while `paused`. */
export function usePlan(draft: Draft, paused: boolean): Result<Plan, ReadingFailure> | undefined {
  const { device } = useWorkspace();
  const [last, setLast] = useState<{ draft: Draft; plan: Result<Plan, ReadingFailure> }>();
  const isCurrent = last?.draft === draft;

  useEffect(() => {
    let wanted = !paused && !isCurrent;
    void nextFrame().then(() => {
      if (!wanted) return;
      const rows = readRows(draft.table, draft.choices);
      setLast({ draft, plan: rows.ok ? ok(planImport(device.data().db, rows.value)) : rows });
    });
    return () => {
      wanted = false;
    };
  }, [device, draft, paused, isCurrent]);

  return isCurrent ? last.plan : undefined;
}
