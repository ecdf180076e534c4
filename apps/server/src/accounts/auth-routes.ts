import {
  codeRequestSchema,
  codeSignInSchema,
  newPasswordSchema,
  passwordSignInSchema,
  sessionSchema,
} from '@cahier/core/api/accounts';
import type { Api } from '../http/api.ts';
import type { Services } from '../services.ts';
import { requireUser, sessionOf } from './guards.ts';
import { sendCode } from './send-code.ts';
import { resetPassword, signInWithCode, signInWithPassword, signUp } from './sign-in.ts';
import { networkOf } from './throttle.ts';

const bodyLimit = 4096;
const response = { 200: sessionSchema };

export function authRoutes(api: Api, services: Services): void {
  const { sessions } = api;

  api.post(
    '/auth/codes',
    { bodyLimit, schema: { summary: 'E-mail a code', body: codeRequestSchema } },
    async (request, reply) => {
      await sendCode(services, request.body, networkOf(request), request.log);
      return reply.code(204).send();
    },
  );

  api.post(
    '/auth/sign-up',
    { bodyLimit, schema: { summary: 'Create an account', body: newPasswordSchema, response } },
    async ({ body }) => sessions.open(await signUp(services, body)),
  );

  api.post(
    '/auth/sign-in',
    { bodyLimit, schema: { summary: 'Sign in with a password', body: passwordSignInSchema, response } },
    async (request) => sessions.open(await signInWithPassword(services, request.body, networkOf(request))),
  );

  api.post(
    '/auth/sign-in-with-code',
    { bodyLimit, schema: { summary: 'Sign in with an e-mailed code', body: codeSignInSchema, response } },
    async ({ body }) => sessions.open(await signInWithCode(services, body)),
  );

  api.post(
    '/auth/reset-password',
    { bodyLimit, schema: { summary: 'Choose a new password', body: newPasswordSchema, response } },
    async ({ body }) => sessions.open(await resetPassword(services, body)),
  );

  api.post(
    '/auth/renew',
    { onRequest: requireUser, schema: { summary: 'A token with the present author flag', response } },
    (request) => sessions.sign(sessionOf(request)),
  );

  api.post(
    '/auth/sign-out',
    { onRequest: requireUser, schema: { summary: 'End this session' } },
    async (request, reply) => {
      await sessions.close(sessionOf(request));
      return reply.code(204).send();
    },
  );
}
