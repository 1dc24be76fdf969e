import { useRouter } from 'expo-router';
import type { ReactElement } from 'react';
import { findByCode, nameOf } from '@/core/catalogue/codes';
import { useCatalogue } from '@/hooks/useCatalogue';
import { useStoreSelector, useWorkspace } from '@/hooks/useWorkspace';
import { common } from '@/i18n/common';
import { refusalText as text } from '@/i18n/sync';
import { refusalDiscarded } from '@/store/actions';
import { selectRefusals } from '@/store/selectors';
import type { Refusal } from '@/store/state';
import { Notice, useConfirm, type Action } from '@/ui';
import { subjectOf } from './subjectOf';

/** Marks a record's own screen with what the server refused of it. */
export function RefusalNotice({ recordId }: { recordId: string }): ReactElement {
  const refusals = useStoreSelector(selectRefusals).filter(({ change }) => change.id === recordId);
  return (
    <>
      {refusals.map((refusal) => (
        <RefusedChange key={refusal.id} refusal={refusal} onOwnScreen />
      ))}
    </>
  );
}

export function RefusedChange({
  refusal,
  onOwnScreen,
}: {
  refusal: Refusal;
  onOwnScreen?: boolean;
}): ReactElement {
  const router = useRouter();
  const confirm = useConfirm();
  const { device } = useWorkspace();
  const db = useCatalogue();
  const { change, reason, detail } = refusal;
  const { name, href } = subjectOf(db, change);

  async function discard(): Promise<void> {
    if (refusal.localOnly && !(await confirm(text.discardRecord(name)))) return;
    device.store.dispatch(refusalDiscarded(refusal.id));
  }

  const actions: Action[] = [
    { label: refusal.localOnly ? common.discard : text.dismiss, onPress: discard },
  ];
  if (reason !== 'duplicate_code') {
    if (href && !onOwnScreen)
      actions.unshift({ label: text.open, onPress: () => router.push(href) });
    return (
      <Notice
        tone="red"
        title={text.title(name)}
        message={text.reason(reason, detail)}
        actions={actions}
      />
    );
  }

  const code = String(change.fields.qrCode);
  const holder = findByCode(db, code);
  actions.unshift({
    label: text.relabel,
    onPress: () => router.push(`/label/${change.type}/${change.id}`),
  });
  return (
    <Notice
      tone="red"
      title={text.needsLabel(name)}
      message={text.codeTaken(code, holder && nameOf(holder))}
      actions={actions}
    />
  );
}
