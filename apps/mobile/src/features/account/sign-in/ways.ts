import type { CodePurpose, CodeSignIn, NewPassword, PasswordSignIn } from '@cahier/core/api/accounts';

export interface Credentials {
  email: string;
  password: string;
  newPassword: string;
  code: string;
}

export type FieldName = keyof Credentials;

/** By password, or by a code sent for one purpose. */
export type Way = 'password' | CodePurpose;

interface Steps {
  /** What is asked first. */
  first: FieldName[];
  /** What is asked once a code has been sent, for the ways that need one. */
  withCode?: FieldName[];
  path: string;
  body: (typed: Credentials) => PasswordSignIn | CodeSignIn | NewPassword;
}

const withNewPassword = ({ email, code, newPassword }: Credentials): NewPassword => ({
  email,
  code,
  password: newPassword,
});

// The address stays in the second step, so that a password manager knows whose password it is saving.
export const WAYS: Record<Way, Steps> = {
  password: {
    first: ['email', 'password'],
    path: '/auth/sign-in',
    body: ({ email, password }) => ({ email, password }),
  },
  signUp: {
    first: ['email', 'newPassword'],
    withCode: ['email', 'code'],
    path: '/auth/sign-up',
    body: withNewPassword,
  },
  signIn: {
    first: ['email'],
    withCode: ['email', 'code'],
    path: '/auth/sign-in-with-code',
    body: ({ email, code }) => ({ email, code }),
  },
  reset: {
    first: ['email'],
    withCode: ['email', 'code', 'newPassword'],
    path: '/auth/reset-password',
    body: withNewPassword,
  },
};
