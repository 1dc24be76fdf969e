import { digest } from '../digest';
import type { Services } from '../services';

export const CODE_MINUTES = 10;
const GUESSES_PER_CODE = 5;

/** Makes a code, in place of any earlier one for this address. */
export async function issueCode({ db, now, random }: Services, email: string): Promise<string> {
  const code = String(random.int(1_000_000)).padStart(6, '0');
  const row = { hash: digest(email + code), guesses: 0, expires_at: now() + CODE_MINUTES * 60_000 };
  await db
    .insertInto('sign_in_codes')
    .values({ email, ...row })
    .onConflict((conflict) => conflict.column('email').doUpdateSet(row))
    .execute();
  return code;
}

/** Each step is one statement, so requests at the same moment get no extra guess or second use. */
export async function redeemCode(
  { db, now }: Services,
  email: string,
  typed: string,
): Promise<boolean> {
  const { numUpdatedRows } = await db
    .updateTable('sign_in_codes')
    .set((row) => ({ guesses: row('guesses', '+', 1) }))
    .where('email', '=', email)
    .where('guesses', '<', GUESSES_PER_CODE)
    .where('expires_at', '>', now())
    .executeTakeFirstOrThrow();
  if (!numUpdatedRows) return false;
  const { numDeletedRows } = await db
    .deleteFrom('sign_in_codes')
    .where('email', '=', email)
    .where('hash', '=', digest(email + typed.normalize('NFKC').replace(/[\s-]/g, '')))
    .executeTakeFirstOrThrow();
  return numDeletedRows > 0;
}
