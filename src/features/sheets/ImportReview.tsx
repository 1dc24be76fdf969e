import { useState, type ReactElement } from 'react';
import type { Plan, Step } from '@/core/sheets/plan';
import type { Problem } from '@/core/sheets/problems';
import type { Table } from '@/core/sheets/table';
import { describeFileFailure } from '@/i18n/sheetProblems';
import { columnText, importText } from '@/i18n/sheets';
import { Button, Column, List, Loading, Notice, Text } from '@/ui';
import { Screen } from '../shell/Screen';
import { ColumnsSheet } from './ColumnsSheet';
import { FileGroup } from './FileGroup';
import { PlanCounts } from './PlanCounts';
import { ProblemRow, StepRow } from './planRows';
import { Questions } from './Questions';
import { draftOf, usePlan } from './usePlan';

interface Props {
  fileName: string;
  tables: readonly [Table, ...Table[]];
  onChoose(): void;
  onConfirm(plan: Plan): void;
}

/** What needs the closest look is shown first. */
const SHOWN_FIRST = ['problems', 'updated', 'added', 'unchanged'] as const;

export function ImportReview({ fileName, tables, onChoose, onConfirm }: Props): ReactElement {
  const [draft, setDraft] = useState(() => draftOf(tables[0]));
  const [matching, setMatching] = useState(false);
  const [picked, setPicked] = useState<keyof Plan>();
  const outcome = usePlan(draft, matching);

  const plan = outcome?.ok ? outcome.value : undefined;
  const failure = outcome?.ok === false ? outcome.failure : undefined;
  const open = failure?.kind === 'openQuestions' ? failure.questions : [];
  const group = picked ?? SHOWN_FIRST.find((one) => plan?.[one].length) ?? 'added';
  const count = plan ? plan.added.length + plan.updated.length : 0;
  const action = open.length > 0 ? importText.answerFirst(open.length) : importText.confirm(count);
  const match = { label: columnText.match, onPress: () => setMatching(true) };
  const uncounted =
    Boolean(plan?.added.length) && !draft.choices.some(({ target }) => target === 'quantity');

  const header = (
    <Column>
      <FileGroup
        {...{ fileName, tables, draft, onChoose }}
        onSheet={(table) => setDraft(draftOf(table))}
        onColumns={match.onPress}
      />
      <Questions draft={draft} open={open} onChange={setDraft} />
      {!outcome && <Loading label={importText.checking} />}
      {failure && failure.kind !== 'openQuestions' && (
        <Notice
          tone="red"
          message={describeFileFailure(failure)}
          actions={failure.kind === 'noTitleColumn' ? [match] : []}
        />
      )}
      {uncounted && <Notice tone="amber" message={columnText.noQuantity} actions={[match]} />}
      {plan && <PlanCounts plan={plan} value={group} onChange={setPicked} />}
      {plan?.[group].length === 0 ? (
        <Text color="quiet" align="center">
          {importText.emptyGroups[group]}
        </Text>
      ) : (
        plan && group === 'problems' && <Text variant="meta">{importText.problemsHint}</Text>
      )}
    </Column>
  );
  const footer = (
    <Button
      label={outcome ? action : importText.checking}
      disabled={count === 0}
      grow
      onPress={() => plan && onConfirm(plan)}
    />
  );

  return (
    <Screen title={importText.title} scroll={false} footer={footer}>
      <List<Step | Problem>
        header={header}
        data={plan?.[group] ?? []}
        keyOf={({ row }) => String(row)}
        renderRow={(one) =>
          'causes' in one ? <ProblemRow problem={one} /> : <StepRow step={one} />
        }
      />
      {matching && (
        <ColumnsSheet draft={draft} onChange={setDraft} onClose={() => setMatching(false)} />
      )}
    </Screen>
  );
}
