// The app's forms and the server share these rules. They use no zod, which the app does not bundle.

const EMAIL_MAX_LENGTH = 254;
export const PASSWORD_MIN_LENGTH = 10;
export const PASSWORD_MAX_LENGTH = 200;
export const CODE_LENGTH = 6;
export const CODE_LIFETIME_MINUTES = 15;

const PASSWORD_MIN_DISTINCT_CHARACTERS = 5;
const EMAIL = /^[\w!#$%&'*+/=?^`{|}~-]+(\.[\w!#$%&'*+/=?^`{|}~-]+)*@([a-z\d-]+\.)+[a-z][a-z\d-]+$/;
const CODE = new RegExp(`^\\d{${CODE_LENGTH}}$`);

export type EmailProblem = 'emailMissing' | 'emailInvalid';
export type PasswordProblem = 'passwordMissing' | 'passwordTooShort' | 'passwordTooLong' | 'passwordTooSimple';
export type CodeProblem = 'codeInvalid';

export function normaliseEmail(typed: string): string {
  return typed.trim().toLowerCase();
}

/** A code copied from an e-mail may bring spaces with it. */
export function normaliseCode(typed: string): string {
  return typed.replace(/[\s-]/g, '');
}

export function emailProblem(typed: string): EmailProblem | undefined {
  const email = normaliseEmail(typed);
  if (email === '') return 'emailMissing';
  return email.length <= EMAIL_MAX_LENGTH && EMAIL.test(email) ? undefined : 'emailInvalid';
}

/** For a password being chosen. Signing in takes any, so that a stricter rule never locks anyone out. */
export function passwordProblem(password: string): PasswordProblem | undefined {
  if ([...password].length < PASSWORD_MIN_LENGTH) return 'passwordTooShort';
  if (password.length > PASSWORD_MAX_LENGTH) return 'passwordTooLong';
  const isSimple = /^\d+$/.test(password) || new Set(password).size < PASSWORD_MIN_DISTINCT_CHARACTERS;
  return isSimple ? 'passwordTooSimple' : undefined;
}

export function knownPasswordProblem(password: string): PasswordProblem | undefined {
  if (password === '') return 'passwordMissing';
  return password.length > PASSWORD_MAX_LENGTH ? 'passwordTooLong' : undefined;
}

export function codeProblem(typed: string): CodeProblem | undefined {
  return CODE.test(normaliseCode(typed)) ? undefined : 'codeInvalid';
}
