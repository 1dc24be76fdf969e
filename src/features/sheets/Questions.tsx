import type { ReactElement } from 'react';
import type { Question } from '@/core/sheets/questions';
import { describeQuestion } from '@/i18n/sheetProblems';
import { answerNames, columnText, importText } from '@/i18n/sheets';
import { Button, ChoiceField, Group, Notice, Row } from '@/ui';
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
    const answers = answersTo(question);
    const given = draft.choices[column]?.[kind];
    const answer = (value?: string): void =>
      onChange(withChoice({ ...draft, asked }, column, { [kind]: value }));
    const heading = question.heading || columnText.unnamed(column + 1);
    const { title, message } = describeQuestion(question);
    return given ? (
      <Group key={keyOf(question)}>
        <Row
          icon="check"
          tone="green"
          title={heading}
          meta={answers[given]}
          controls={
            <Button
              label={importText.change}
              accessibilityLabel={importText.changeAnswer(heading)}
              variant="text"
              compact
              onPress={() => answer()}
            />
          }
        />
      </Group>
    ) : (
      <Notice
        key={keyOf(question)}
        tone="amber"
        icon="help-circle-outline"
        title={title}
        message={message}
      >
        <ChoiceField<string>
          label={title}
          hideLabel
          options={Object.entries(answers).map(([value, label]) => ({ value, label }))}
          value={null}
          onChange={answer}
        />
      </Notice>
    );
  });
}
