import { z } from 'zod';
import {
  codeProblem,
  emailProblem,
  knownPasswordProblem,
  normaliseCode,
  normaliseEmail,
  passwordProblem,
} from '../accounts/credentials.ts';

const following = (findProblem: (typed: string) => string | undefined): z.ZodString =>
  z.string().superRefine((typed, context) => {
    const problem = findProblem(typed);
    if (problem) context.addIssue(problem);
  });

const email = following(emailProblem).overwrite(normaliseEmail);
const code = following(codeProblem).overwrite(normaliseCode);

/** `POST /auth/codes` answers 204, whether or not the address has an account. */
export const codeRequestSchema = z.object({
  email,
  purpose: z.enum(['signUp', 'signIn', 'reset']),
  language: z.enum(['fr', 'en']).default('fr'),
});
export type CodeRequest = z.infer<typeof codeRequestSchema>;
export type CodePurpose = CodeRequest['purpose'];

/** `POST /auth/sign-up` and `POST /auth/reset-password`. The password travels with the code, never before it. */
export const newPasswordSchema = z.object({ email, code, password: following(passwordProblem) });
export type NewPassword = z.infer<typeof newPasswordSchema>;

/** `POST /auth/sign-in`. */
export const passwordSignInSchema = z.object({ email, password: following(knownPasswordProblem) });
export type PasswordSignIn = z.infer<typeof passwordSignInSchema>;

/** `POST /auth/sign-in-with-code`. */
export const codeSignInSchema = z.object({ email, code });
export type CodeSignIn = z.infer<typeof codeSignInSchema>;

const accountSchema = z.object({
  id: z.string(),
  email: z.string(),
  isAuthor: z.boolean(),
  createdAt: z.iso.datetime(),
});
export type Account = z.infer<typeof accountSchema>;

/** The reply to every way of signing in, and to `POST /auth/renew`. Send the token as `Authorization: Bearer`. */
export const sessionSchema = z.object({ token: z.string(), user: accountSchema });
export type Session = z.infer<typeof sessionSchema>;

/** `GET /account/export`: the account, and its rows in every table. */
export const accountExportSchema = z.object({
  format: z.literal(1),
  exportedAt: z.iso.datetime(),
  account: accountSchema,
  data: z.record(z.string(), z.array(z.unknown())),
});
export type AccountExport = z.infer<typeof accountExportSchema>;

export type AccountErrorCode =
  /** 400: a wrong password, or an address with no account. */
  | 'wrong_credentials'
  /** 400: wrong, expired, already used or tried too often. */
  | 'wrong_code'
  /** 401: sign in again. The device keeps its data. */
  | 'unauthenticated'
  /** 410: the device wipes this account's data. */
  | 'account_deleted'
  /** 429, with Retry-After. */
  | 'too_many_requests'
  /** 503. */
  | 'mail_unavailable';
