import type { CodeRequest } from '@cahier/core/api/accounts';
import type { FastifyBaseLogger } from 'fastify';
import type { Services } from '../services.ts';
import { codeMail, noCodeMail } from './code-mails.ts';
import { issueCode } from './codes.ts';
import { LIMITS } from './limits.ts';
import { refusal } from './refusals.ts';
import { refund, spend } from './throttle.ts';
import { findUser } from './users.ts';

/**
 * Every address gets a mail, with a code or with the reason why not. Only its owner then learns whether it has an
 * account: the reply and its delay are the same.
 */
export async function sendCode(
  services: Services,
  request: CodeRequest,
  network: string,
  log: FastifyBaseLogger,
): Promise<void> {
  const { email, purpose } = request;
  if (!services.mailer) throw refusal('mail_unavailable');
  await spend(services, LIMITS.codesByNetwork, network);
  if (purpose === 'signUp') await spend(services, LIMITS.signUpsByNetwork, network);
  await spend(services, LIMITS.codesByAddress, email);
  await spend(services, LIMITS.dailyCodesByAddress, email);

  const hasAccount = (await findUser(services.db, email)) !== undefined;
  const deservesCode = purpose === 'signUp' ? !hasAccount : hasAccount;
  const mail = deservesCode ? codeMail(request, await issueCode(services, email, purpose)) : noCodeMail(request);
  try {
    await services.mailer.send(mail);
  } catch (error) {
    log.error({ err: error }, 'mail not sent');
    // The daily count stands: an unsent code can still be guessed at.
    await refund(services, LIMITS.codesByAddress, email);
    throw refusal('mail_unavailable');
  }
}
