import { z } from 'zod';
import { accountReply, type Account, type Seat } from '@/core/account/wire';
import type { Host } from '@/services/device/types';
import { lostAmong } from './lost';

const PROFILE_KEY = 'profile';
/** Some iPhones refuse a secret of more than 2 kB. */
const MOST_RETIRED = 8;

const retiredToken = z.object({ serverUrl: z.string(), token: z.string() });
const storedSeats = accountReply.shape.memberships;
const storedProfile = z.object({ serverUrl: z.string(), account: accountReply });
const storedSecret = z.object({
  serverUrl: z.string(),
  userId: z.string(),
  token: z.string().nullable(),
  retired: z.array(retiredToken).default([]),
});

type Secret = z.infer<typeof storedSecret>;

/** It opens nothing here any more, but its server has not been told. */
export type RetiredToken = z.infer<typeof retiredToken>;

/** The last sign-in. Without a token it only fills in the sign-in form. */
export interface SignIn {
  serverUrl: string;
  account: Account;
  token: string | null;
  /** Organisations that the user founded, and that the server seems to have lost in a restore. */
  lost?: Seat[];
}

export interface Vault {
  read(): Promise<SignIn | null>;
  /** Retires the token that this drops or replaces, in the same write. */
  write(signIn: SignIn): Promise<void>;
  /** The organisations that this user last had here, whoever has signed in since. */
  earlierSeats(serverUrl: string, account: Account): Promise<Seat[]>;
  retired(): Promise<RetiredToken[]>;
  forget(revoked: RetiredToken): Promise<void>;
}

const seatsKey = (serverUrl: string, { user }: Account): string => `seats ${user.id} ${serverUrl}`;

export function openVault(host: Host): Vault {
  const storage = host.openStorage('account');
  let turn: Promise<unknown> = Promise.resolve();

  const readSecret = async (): Promise<Secret | null> =>
    storedSecret.nullable().parse(JSON.parse((await host.secrets.read()) ?? 'null'));

  /** One at a time, or forgetting an old token could overwrite a new sign-in. */
  function changeSecret(change: (old: Secret | null) => Secret | null): Promise<void> {
    const changed = turn.then(async () => {
      const next = change(await readSecret());
      await host.secrets.write(next?.token || next?.retired.length ? JSON.stringify(next) : null);
    });
    turn = changed.catch(() => undefined);
    return changed;
  }

  async function earlierSeats(serverUrl: string, account: Account): Promise<Seat[]> {
    const key = seatsKey(serverUrl, account);
    return storedSeats.parse(JSON.parse((await storage.getMany([key]))[key] ?? '[]'));
  }

  return {
    async read() {
      const { [PROFILE_KEY]: text } = await storage.getMany([PROFILE_KEY]);
      if (!text) return null;
      const { serverUrl, account } = storedProfile.parse(JSON.parse(text));
      const secret = await readSecret();
      // The two are stored apart. A token must never go to another server or open another's data.
      const matches = secret?.serverUrl === serverUrl && secret.userId === account.user.id;
      const lost = lostAmong(await earlierSeats(serverUrl, account), account);
      return { serverUrl, account, lost, token: matches ? secret.token : null };
    },
    async write({ serverUrl, account, token, lost }) {
      await changeSecret((old) => {
        const retired = old?.retired ?? [];
        if (old?.token && old.token !== token) {
          retired.push({ serverUrl: old.serverUrl, token: old.token });
        }
        return { serverUrl, userId: account.user.id, token, retired: retired.slice(-MOST_RETIRED) };
      });
      await storage.setMany({
        [PROFILE_KEY]: JSON.stringify({ serverUrl, account }),
        [seatsKey(serverUrl, account)]: JSON.stringify(account.memberships.concat(lost ?? [])),
      });
    },
    earlierSeats,
    retired: async () => (await readSecret())?.retired ?? [],
    forget: (revoked) =>
      changeSecret(
        (old) =>
          old && { ...old, retired: old.retired.filter(({ token }) => token !== revoked.token) },
      ),
  };
}
