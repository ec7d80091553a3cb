import { eq } from 'drizzle-orm';
import { users } from '@/drizzle/schema/users';
import { loadAccounts } from '@/server/accounts/load-accounts';
import type { Context } from '@/server/core/context';
import { HttpError } from '@/server/core/errors';
import type { SignInResult, VerifyCodeInput } from '@/shared/schemas/auth';
import { serializeUser } from './serialize-user';
import { createSession } from './sessions';
import { consumeSignInCode } from './sign-in-codes';

/** Creates the account on first sign-in. An existing account keeps its role and language. */
export async function signIn(
  context: Context,
  { email, code, role, language }: VerifyCodeInput,
): Promise<SignInResult> {
  await consumeSignInCode(context, email, code);
  const now = context.clock.now();

  return context.db.transaction(async (tx) => {
    if (role !== 'coordinator') {
      await tx
        .insert(users)
        .values({ email, role, language, createdAt: now })
        .onConflictDoNothing();
    }
    const [account] = await loadAccounts(tx, eq(users.email, email));

    if (!account)
      throw new HttpError(403, 'forbidden', 'role (coordinator) cannot be chosen at sign-up');
    if (account.user.suspendedAt) {
      throw new HttpError(403, 'account_suspended', 'the account is suspended', {
        supportEmail: context.settings.SUPPORT_EMAIL,
      });
    }
    return {
      token: await createSession(context, tx, account.user),
      user: serializeUser(account, now),
    };
  });
}
