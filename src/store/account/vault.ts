import { z } from 'zod';
import { accountReply, type Account } from '@/core/account/wire';
import type { Host } from '@/services/device/types';

const PROFILE_KEY = 'profile';

const storedProfile = z.object({ serverUrl: z.string(), account: accountReply });
const storedSecret = z.object({ serverUrl: z.string(), userId: z.string(), token: z.string() });

/** The last sign-in. Without a token it only fills in the sign-in form. */
export interface SignIn {
  serverUrl: string;
  account: Account;
  token: string | null;
}

export interface Vault {
  read(): Promise<SignIn | null>;
  write(signIn: SignIn): Promise<void>;
}

export function openVault(host: Host): Vault {
  const storage = host.openStorage('account');
  return {
    async read() {
      const { [PROFILE_KEY]: text } = await storage.getMany([PROFILE_KEY]);
      if (!text) return null;
      const profile = storedProfile.parse(JSON.parse(text));
      const secret = storedSecret
        .nullable()
        .parse(JSON.parse((await host.secrets.read()) ?? 'null'));
      // The two are stored apart. A token must never go to another server or open another's data.
      const matches =
        secret?.serverUrl === profile.serverUrl && secret.userId === profile.account.user.id;
      return { ...profile, token: matches ? secret.token : null };
    },
    async write({ serverUrl, account, token }) {
      await host.secrets.write(
        token && JSON.stringify({ serverUrl, userId: account.user.id, token }),
      );
      await storage.setMany({ [PROFILE_KEY]: JSON.stringify({ serverUrl, account }) });
    },
  };
}
