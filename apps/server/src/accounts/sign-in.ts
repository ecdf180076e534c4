import type { CodeSignIn, NewPassword, PasswordSignIn } from '@cahier/core/api/accounts';
import type { Services } from '../services.ts';
import { cancelCodes, redeemCode } from './codes.ts';
import { LIMITS } from './limits.ts';
import { hashPassword, isRightPassword } from './passwords.ts';
import { refusal } from './refusals.ts';
import { refund, spend } from './throttle.ts';
import { createUser, findUser, type User } from './users.ts';

// The four ways to prove who one is. Each gives the user, or throws.

export async function signUp(services: Services, form: NewPassword): Promise<User> {
  await redeemCode(services, 'signUp', form);
  const passwordHash = await hashPassword(form.password);
  const user = await createUser(services.db, { email: form.email, passwordHash, createdAt: services.clock.now() });
  if (!user) throw refusal('wrong_code');
  return user;
}

export async function signInWithPassword(
  services: Services,
  { email, password }: PasswordSignIn,
  network: string,
): Promise<User> {
  await spend(services, LIMITS.wrongPasswordsByNetwork, network);
  await spend(services, LIMITS.wrongPasswordsByAddress, email);

  const user = await findUser(services.db, email);
  const isRight = await isRightPassword(user?.passwordHash, password);
  if (!user || !isRight) throw refusal('wrong_credentials');

  await refund(services, LIMITS.wrongPasswordsByNetwork, network);
  await refund(services, LIMITS.wrongPasswordsByAddress, email);
  return user;
}

export async function signInWithCode(services: Services, form: CodeSignIn): Promise<User> {
  await redeemCode(services, 'signIn', form);
  const user = await findUser(services.db, form.email);
  if (!user) throw refusal('wrong_code');
  return user;
}

/** Also signs every device out, since someone else may have known the old password. */
export async function resetPassword(services: Services, form: NewPassword): Promise<User> {
  await redeemCode(services, 'reset', form);
  const passwordHash = await hashPassword(form.password);

  return services.db.transaction().execute(async (db) => {
    const user = await db
      .updateTable('users')
      .set({ passwordHash })
      .where('email', '=', form.email)
      .returningAll()
      .executeTakeFirst();
    if (!user) throw refusal('wrong_code');
    await db.deleteFrom('sessions').where('userId', '=', user.id).execute();
    await cancelCodes({ ...services, db }, form.email);
    return user;
  });
}
