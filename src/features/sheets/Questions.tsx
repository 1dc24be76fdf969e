import type { ReactElement } from 'react';
import type { Question } from '@/core/sheets/questions';
import { describeQuestion } from '@/i18n/sheetProblems';
import { answerNames } from '@/i18n/sheets';
import { ChoiceField, Notice } from '@/ui';
import { withChoice, type Draft } from './usePlan';

interface Props {
  draft: Draft;
  open: readonly Question[];
  onChange(draft: Draft): void;
}

function answersTo({ kind, value }: Question): Record<string, string> {
  if (kind !== 'mark') return answerNames[kind];
  const [written, other] = /\d,\d/.test(value) ? [',', '.'] : ['.', ','];
  return { [other]: answerNames.thousands, [written]: answerNames.decimals };
}

export function Questions({ draft, open, onChange }: Props): ReactElement[] {
  const keyOf = ({ column, kind }: Question): string => `${column} ${kind}`;
  const asked = [...new Map([...draft.asked, ...open].map((one) => [keyOf(one), one])).values()];
  return asked.map((question) => {
    const { column, kind } = question;
    const answer = draft.choices[column]?.[kind] ?? null;
    const message = describeQuestion(question);
    return (
      <Notice
        key={keyOf(question)}
        tone={answer ? 'neutral' : 'amber'}
        icon={answer ? 'check-circle-outline' : 'help-circle-outline'}
        message={message}
      >
        <ChoiceField<string>
          label={message}
          hideLabel
          options={Object.entries(answersTo(question)).map(([value, label]) => ({ value, label }))}
          value={answer}
          onChange={(value) => onChange(withChoice({ ...draft, asked }, column, { [kind]: value }))}
        />
      </Notice>
    );
  });
}
