import type { AxiosAdapter } from 'axios';
import { randomUUID } from 'node:crypto';
import { accountReply, doneReply, verifyReply, type NewOrganisation } from '@/core/account/wire';
import type { Catalogue } from '@/core/data/catalogue';
import type { Command, Tx } from '@/core/data/transaction';
import type { DraftOf, RecordOf, RecordType, Role } from '@/core/records/registry';
import { ok } from '@/core/result';
import { createApi, type ApiCall, type Connection } from '@/services/api/client';
import type { SignIn } from '@/store/account/vault';
import { openDevice } from '@/store/device';
import { selectRefusals } from '@/store/selectors';
import { syncOnce } from '@/store/sync/syncOnce';
import { unwrap } from './crew';
import { memoryStorage } from './memoryStorage';

interface Server {
  url: string;
  codeFor(email: string): Promise<string>;
  /** For a server in this process. */
  adapter?: AxiosAdapter;
}

/** An organisation made through the API. Its records come from a colleague's device in Node. */
export interface Team {
  admin: SignIn;
  invite(email: string, role?: Role): Promise<unknown>;
  addMember(email: string, role?: Role): Promise<SignIn>;
  /** Runs a command that has to succeed, and sends its changes. */
  run<Input, Value, Failure>(command: Command<Input, Value, Failure>, input: Input): Promise<Value>;
  /** Many writes in one push. */
  seed<Value>(write: (tx: Tx) => Value): Promise<Value>;
  create<Type extends RecordType>(type: Type, draft: DraftOf<Type>): Promise<RecordOf<Type>>;
  /** All that the server holds now. */
  read(): Promise<Catalogue>;
}

async function post<Reply>(
  { adapter }: Server,
  connection: Connection,
  path: string,
  body: object,
  reply: ApiCall<Reply>['reply'],
): Promise<Reply> {
  return unwrap(await createApi(connection, adapter).call({ method: 'POST', path, body, reply }));
}

async function signUp(server: Server, email: string, path: string, body: object): Promise<SignIn> {
  const serverUrl = server.url;
  await post(server, { serverUrl }, '/auth/code', { email }, doneReply);
  const code = await server.codeFor(email);
  const { token } = await post(server, { serverUrl }, '/auth/verify', { email, code }, verifyReply);
  return {
    serverUrl,
    token,
    account: await post(server, { serverUrl, token }, path, body, accountReply),
  };
}

export async function createTeam(server: Server, organisation: NewOrganisation): Promise<Team> {
  const admin = await signUp(server, 'admin@example.com', '/orgs', organisation);
  const host = { now: Date.now, newId: randomUUID };
  const device = unwrap(await openDevice(memoryStorage(), admin.account.user.id, host));

  const team: Team = {
    admin,
    invite: (email, role = 'member') =>
      post(server, admin, '/members/invite', { email, role }, doneReply),
    async addMember(email, role) {
      await team.invite(email, role);
      return signUp(server, email, '/invites/accept', {});
    },
    async run(command, input) {
      await team.read();
      const value = unwrap(device.run(command, input));
      await team.read();
      const [refusal] = selectRefusals(device.store.getState());
      if (refusal) throw new Error(`The server refused ${JSON.stringify(refusal)}`);
      return value;
    },
    seed: (write) => team.run((tx) => ok(write(tx)), undefined),
    create: (type, draft) => team.seed((tx) => tx.create(type, draft)),
    async read() {
      unwrap(await syncOnce(device, createApi(admin, server.adapter)));
      return device.data().db;
    },
  };
  return team;
}
