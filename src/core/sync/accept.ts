import equal from 'fast-deep-equal';
import { laterStamp, stampDevice, stampTime, tick, type Stamp } from '../clock';
import { isDerivedId } from '../ids';
import { limits } from '../limits';
import { parentIdOf, specOf, type AnyRecord, type Role } from '../records/registry';
import type { Change } from './change';
import { hasTakenCode, isInUse, reviveParents, withoutTakenCode, type Overrule } from './integrity';
import { applyChange } from './merge';
import { missingField, validateWrite } from './validate';
import { changeSchema, type ChangeResult } from './wire';
import { loadWorkingSet, type RecordSource, type WorkingSet } from './workingSet';

export interface PushSource extends RecordSource {
  /** The results that earlier pushes asked to have remembered, for these changes. */
  remembered(changeIds: string[]): Promise<ChangeResult[]>;
}

interface Push {
  changes: readonly { changeId: string }[];
  actor: { userId: string; orgId: string; role: Role };
  /** The newest stamp that the organisation has accepted. */
  clock: Stamp;
  now: number;
  /** When the server was last restored from a backup, or 0. */
  restoredAt: number;
}

interface Accepted {
  results: ChangeResult[];
  /** To be stored, each under a new sequence number. */
  written: AnyRecord[];
  /** Results that depended on the moment. A repeat of the change must get the same one. */
  remember: ChangeResult[];
  /** The records that the sender holds wrongly, for its reply. */
  corrected: AnyRecord[];
  clock: Stamp;
}

type Refusal = Pick<ChangeResult, 'reason' | 'field' | 'detail'>;

/** Decides a push. The caller runs one at a time per organisation and stores the outcome whole. */
export async function acceptChanges(source: PushSource, push: Push): Promise<Accepted> {
  const checked = push.changes.map((raw) => check(raw, push.actor));
  const changes = checked.flatMap(({ change }) => change ?? []);
  const set = await loadWorkingSet(source, changes);
  const earlier = await source.remembered(changes.map(({ changeId }) => changeId));
  const known = new Map(earlier.map((result) => [result.changeId, result]));

  let { clock } = push;
  const overrule: Overrule = (record, fields) => {
    clock = tick(clock, push.now, 'server');
    const edit = { changeId: '', type: record.type, id: record.id, stamp: clock, fields };
    return applyChange(record, edit, push.actor.userId);
  };

  const remember: ChangeResult[] = [];
  const decide = async (sent: Change): Promise<ChangeResult> => {
    const ceiling =
      stampTime(sent.stamp) > push.now && tick(clock, push.now, stampDevice(sent.stamp));
    const capped = ceiling && ceiling < sent.stamp ? { stamp: ceiling } : undefined;
    const change = capped ? { ...sent, ...capped } : sent;
    clock = laterStamp(clock, change.stamp);
    // Only history that a restore may have lost can be sent in another's name.
    const isHistory = push.restoredAt > 0 && stampTime(sent.stamp) <= push.restoredAt;
    const author = (isHistory && sent.by) || push.actor.userId;
    const refusal = await write(set, change, author, overrule);
    const result = { changeId: sent.changeId, ok: !refusal, ...refusal, ...capped };
    if (refusal || capped) {
      remember.push(result);
      known.set(result.changeId, result);
    }
    return result;
  };

  const results: ChangeResult[] = [];
  const wrong = new Set<string>();
  for (const { changeId, change, refusal } of checked) {
    const result =
      refusal || !change
        ? { changeId, ok: false, ...refusal }
        : (known.get(changeId) ?? (await decide(change)));
    results.push(result);
    if (change && (!result.ok || 'stamp' in result)) wrong.add(change.id);
  }
  const corrected = [...wrong].flatMap((id) => set.get(id) ?? []);
  return { results, written: set.written(), remember, corrected, clock };
}

function check(
  raw: { changeId: string },
  actor: Push['actor'],
): { changeId: string; change?: Change; refusal?: Refusal } {
  const { changeId } = raw;
  const { data: change, error } = changeSchema.safeParse(raw);
  if (!change) {
    const detail = error.issues.map(({ path, message }) => `${String(path[0])}: ${message}`)[0];
    return { changeId, refusal: { reason: 'invalid', detail } };
  }
  if (change.type === 'organisation' && change.id !== actor.orgId) {
    return { changeId, refusal: { reason: 'forbidden' } };
  }
  const valid = validateWrite(change, actor.role);
  if (valid.ok) return { changeId, change: { ...change, fields: valid.value } };
  const { failure } = valid;
  const detail = failure.kind === 'invalid' ? `${failure.field}: ${failure.detail}` : undefined;
  return { changeId, change: { ...change, fields: {} }, refusal: { reason: failure.kind, detail } };
}

async function write(
  set: WorkingSet,
  change: Change,
  author: string,
  overrule: Overrule,
): Promise<Refusal | undefined> {
  const current = set.get(change.id);
  const spec = specOf(change.type);
  if (!current && missingField(change)) return { reason: 'unknown_record' };
  if (current && current.type !== change.type) {
    return { reason: 'invalid', detail: 'id: Used by a record of another type' };
  }
  if (current && spec.appendOnly && !isDerivedId(change.id)) {
    const repeated = equal(current, { ...current, ...change.fields });
    return repeated ? undefined : { reason: 'invalid', detail: 'id: This record cannot be edited' };
  }

  const merge = (fields: Change['fields']): AnyRecord =>
    applyChange(current, { ...change, fields, create: spec.appendOnly ?? change.create }, author);
  const fields = { ...change.fields };
  let next = merge(fields);
  if (next === current) return undefined;
  // Every field has a limit, but a list can still grow one element at a time.
  const grows = Object.keys(fields).some((key) => key.includes('.'));
  if (grows && JSON.stringify(next).length > limits.recordLength) return { reason: 'too_large' };

  let refusal: Refusal | undefined;
  if (next.deleted && !current?.deleted && (await isInUse(set, next))) {
    refusal = { reason: 'in_use', field: 'deleted' };
    delete fields.deleted;
    next = merge(fields);
  }
  if (hasTakenCode(set, next)) {
    refusal = { reason: 'duplicate_code', field: 'qrCode' };
    delete fields.qrCode;
    next = withoutTakenCode(set, merge(fields), overrule);
  }

  set.put(next);
  if (parentIdOf(next) !== (current ? parentIdOf(current) : null)) {
    await reviveParents(set, next, overrule);
  }
  return refusal;
}
