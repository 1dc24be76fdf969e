import {
  accountReply,
  doneReply,
  verifyReply,
  type Account,
  type NewOrganisation,
  type Seat,
} from '@/core/account/wire';
import { derivedId } from '@/core/ids';
import { fail, ok } from '@/core/result';
import type { ApiResult } from '@/services/api/client';
import type { Host } from '@/services/device/types';
import type { LoadFailure } from '../persistence/openStore';
import { connectWorkspace, openLocalCopy, type LocalCopy, type Workspace } from '../workspace';
import { lostAmong } from './lost';
import { createRevoker, type Revoker } from './revoker';
import { openVault, type SignIn } from './vault';

export type AccountState =
  | { phase: 'loading' }
  | { phase: 'failed'; failure: LoadFailure }
  /** `expired` is set when the server, not the user, ended the sign-in. */
  | { phase: 'signedOut'; serverUrl: string | null; email: string | null; expired: boolean }
  /** Signed in, with an organisation still to create, join or choose. */
  | { phase: 'joining'; serverUrl: string; account: Account; lost: Seat[] }
  | { phase: 'active'; serverUrl: string; account: Account; lost: Seat[]; workspace: Workspace };

type Outcome = Promise<ApiResult<unknown>>;

export interface AccountManager {
  getState(): AccountState;
  subscribe(listener: () => void): () => void;
  /** Opens the last sign-in, with no need of a network. */
  start(): Promise<void>;
  stop(): void;
  requestCode(serverUrl: string, email: string): Outcome;
  verify(serverUrl: string, email: string, code: string): Outcome;
  /** Asks the server for the current memberships and invites. */
  refresh(): Outcome;
  createOrganisation(organisation: NewOrganisation): Outcome;
  acceptInvite(inviteId: string): Outcome;
  chooseOrganisation(orgId: string): Outcome;
  /**
   * Needs no network: the token is revoked when the server is next reached. Unsent work stays on
   * the device until the same user signs in again.
   */
  signOut(): Promise<void>;
}

export function createAccountManager(host: Host): AccountManager {
  const vault = openVault(host);
  const listeners = new Set<() => void>();
  // A copy stays open once opened: it then has one writer, and keeps work that it could not store.
  const copies = new Map<string, LocalCopy>();
  let state: AccountState = { phase: 'loading' };
  let current: SignIn | null = null;
  let turn = Promise.resolve();
  let revoker: Revoker | undefined;
  const updates = new Set<Outcome>();

  function show(next: AccountState): void {
    const kept = next.phase === 'active' && next.workspace;
    if (state.phase === 'active' && state.workspace !== kept) state.workspace.disconnect();
    state = next;
    for (const listener of listeners) listener();
  }

  async function stateFor(signIn: SignIn | null, expired = false): Promise<AccountState> {
    if (!signIn?.token) {
      const serverUrl = host.homeServer ?? signIn?.serverUrl ?? null;
      return { phase: 'signedOut', serverUrl, email: signIn?.account.user.email ?? null, expired };
    }
    const { serverUrl, account, token, lost = [] } = signIn;
    if (!account.orgId) return { phase: 'joining', serverUrl, account, lost };
    if (
      state.phase === 'active' &&
      token === current?.token &&
      account.orgId === state.account.orgId
    ) {
      void state.workspace.syncNow();
      return { ...state, account, lost };
    }

    const name = derivedId('copy', serverUrl, account.orgId, account.user.id);
    const known = copies.get(name);
    const copy = known ? ok(known) : await openLocalCopy(host, name, account.user.id);
    if (!copy.ok) return { phase: 'failed', failure: copy.failure };
    copies.set(name, copy.value);
    const api = host.connect({ serverUrl, token, orgId: account.orgId });
    const workspace: Workspace = connectWorkspace(
      host,
      copy.value,
      api,
      () => void expire(workspace),
    );
    return { phase: 'active', serverUrl, account, lost, workspace };
  }

  /** Changes of sign-in happen one after another. */
  function enter(load: () => Promise<SignIn | null>, expired?: boolean): Promise<void> {
    turn = turn.then(async () => {
      try {
        const signIn = await load();
        const next = await stateFor(signIn, expired);
        current = signIn;
        show(next);
        void revoker?.poke();
      } catch {
        show({ phase: 'failed', failure: { kind: 'unreadable' } });
      }
    });
    return turn;
  }

  function change(signIn: SignIn, expired?: boolean): Promise<void> {
    return enter(() => vault.write(signIn).then(() => signIn), expired);
  }

  /** A workspace also gets a 401 once its token has moved to another organisation. */
  async function expire(workspace: Workspace): Promise<void> {
    const isOpen = (): boolean => state.phase === 'active' && state.workspace === workspace;
    await Promise.all([turn, ...updates]);
    // The reply that told of the move may have been lost.
    if (isOpen()) await update('/auth/me');
    if (current && isOpen()) await change({ ...current, token: null }, true);
  }

  function update(path: string, body?: object): Outcome {
    const outcome = fetchAccount(path, body).finally(() => updates.delete(outcome));
    updates.add(outcome);
    return outcome;
  }

  async function fetchAccount(path: string, body?: object): Outcome {
    const signIn = current;
    if (!signIn?.token) return fail({ kind: 'signedOut' });
    const api = host.connect(signIn);
    const result = await api.call({
      method: body ? 'POST' : 'GET',
      path,
      body,
      reply: accountReply,
    });
    await turn;
    if (current?.token !== signIn.token) return fail({ kind: 'signedOut' });
    // A reading from before a change of organisation would undo it.
    if (!body && current.account.orgId !== signIn.account.orgId) return result;
    if (result.ok) {
      // A removed member stays with the locked copy, where their unsent work is.
      const orgId = result.value.orgId ?? signIn.account.orgId;
      const lost = lostAmong(signIn.lost ?? [], result.value);
      await change({ ...signIn, account: { ...result.value, orgId }, lost });
    } else if (result.failure.kind === 'signedOut') {
      await change({ ...signIn, token: null }, true);
    }
    return result;
  }

  return {
    getState: () => state,
    subscribe(listener) {
      listeners.add(listener);
      return () => void listeners.delete(listener);
    },
    start() {
      revoker ??= createRevoker(host, vault);
      return enter(vault.read);
    },
    stop() {
      revoker?.stop();
      revoker = undefined;
      turn = turn.then(() => show({ phase: 'loading' }));
    },
    requestCode: (serverUrl, email) =>
      host
        .connect({ serverUrl })
        .call({ method: 'POST', path: '/auth/code', body: { email }, reply: doneReply }),
    async verify(serverUrl, email, code) {
      const result = await host
        .connect({ serverUrl })
        .call({ method: 'POST', path: '/auth/verify', body: { email, code }, reply: verifyReply });
      if (result.ok) {
        const { token, ...account } = result.value;
        // A restore ends every sign-in, so this is where a loss shows.
        const earlier = await vault.earlierSeats(serverUrl, account).catch(() => []);
        await change({ serverUrl, token, account, lost: lostAmong(earlier, account) });
      }
      return result;
    },
    refresh: () => update('/auth/me'),
    createOrganisation: (organisation) => update('/orgs', organisation),
    acceptInvite: (inviteId) => update('/invites/accept', { inviteId }),
    chooseOrganisation: (orgId) => update('/auth/org', { orgId }),
    async signOut() {
      if (current) await change({ ...current, token: null });
    },
  };
}
