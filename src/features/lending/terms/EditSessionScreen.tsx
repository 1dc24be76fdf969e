import { useState, type ReactElement } from 'react';
import { editSession } from '@/core/lending/lifecycle';
import { dueOf } from '@/core/lending/sessions';
import { Screen } from '@/features/shell/Screen';
import { useGoBack } from '@/features/shell/useGoBack';
import { useLeaveGuard } from '@/features/shell/useLeaveGuard';
import { useRun } from '@/hooks/useWorkspace';
import { common } from '@/i18n/common';
import { termsText } from '@/i18n/lending';
import { Button, useToast } from '@/ui';
import { explain } from '../failures';
import { sessionHref } from '../links';
import { SessionScope, useSession } from '../SessionScope';
import { TermsFields } from './TermsFields';
import { useTermsForm } from './useTermsForm';

export function EditSessionScreen({ id }: { id: string }): ReactElement {
  return (
    <SessionScope id={id}>
      <Editor />
    </SessionScope>
  );
}

function Editor(): ReactElement {
  const { db, session } = useSession();
  const run = useRun();
  const toast = useToast();
  const back = sessionHref(session.id);
  const goBack = useGoBack(back);
  const [base] = useState(session);
  const form = useTermsForm(base);
  const release = useLeaveGuard(form.dirty);

  function save(): void {
    const terms = form.validate();
    if (!terms) return;
    const result = run(editSession, { base, terms });
    if (result.ok) {
      release();
      goBack();
    } else if (result.failure.kind === 'dueBeforeStart') {
      form.setError('dueAt', explain(result.failure));
    } else {
      toast(explain(result.failure), { error: true });
    }
  }

  return (
    <Screen
      title={termsText.editTitle}
      back={back}
      footer={<Button label={common.save} onPress={save} />}
    >
      <TermsFields
        form={form}
        timeZone={session.timeZone}
        extended={dueOf(db, session) > session.dueAt}
      />
    </Screen>
  );
}
