import { checkCode, mintCode, type CodeFailure } from '../catalogue/codes';
import { getLive, type Catalogue } from '../data/catalogue';
import type { Tx } from '../data/transaction';
import type { Container, DraftOf } from '../records/registry';
import { fail, ok, type Result } from '../result';
import { checkName, type NameFailure } from './names';

export type ContainerFailure =
  NameFailure | CodeFailure | { kind: 'placeGone' } | { kind: 'notFound' };
type ContainerDraft = DraftOf<'container'>;

type Outcome = Result<Container, ContainerFailure>;

/** Only what differs from `base` is checked, since only that will be written. */
function checkDraft(
  db: Catalogue,
  draft: ContainerDraft,
  base?: Container,
): Result<ContainerDraft, ContainerFailure> {
  const name = checkName(draft.name);
  if (!name.ok) return name;
  const { locationId, qrCode } = draft;
  if (locationId && locationId !== base?.locationId && !getLive(db, 'location', locationId)) {
    return fail({ kind: 'placeGone' });
  }
  const isNewCode = qrCode !== undefined && qrCode !== base?.qrCode;
  const code = isNewCode ? checkCode(db, qrCode, base?.id) : ok(qrCode);
  return code.ok ? ok({ ...draft, name: name.value, qrCode: code.value }) : code;
}

/** A container that comes without a sticker is given a code, so that it can be labelled at once. */
export function addContainer(tx: Tx, draft: ContainerDraft): Outcome {
  const checked = checkDraft(tx.db, draft);
  if (!checked.ok) return checked;
  const qrCode = checked.value.qrCode ?? mintCode('container', tx.newId());
  return ok(tx.create('container', { ...checked.value, qrCode }));
}

/** `base` is the container as the editor first showed it. */
export function updateContainer(
  tx: Tx,
  { base, ...patch }: Partial<ContainerDraft> & { base: Container },
): Outcome {
  if (!getLive(tx.db, 'container', base.id)) return fail({ kind: 'notFound' });
  const checked = checkDraft(tx.db, { name: base.name, ...patch }, base);
  return checked.ok ? ok(tx.edit('container', base.id, checked.value, { base })) : checked;
}

/** Written even when it seems to be there already: a colleague may have moved it, unheard of. */
export function moveContainer(
  tx: Tx,
  { id, locationId }: { id: string; locationId: string | null },
): Outcome {
  const { db } = tx;
  if (!getLive(db, 'container', id)) return fail({ kind: 'notFound' });
  if (locationId && !getLive(db, 'location', locationId)) return fail({ kind: 'placeGone' });
  return ok(tx.edit('container', id, { locationId }, { force: true }));
}
