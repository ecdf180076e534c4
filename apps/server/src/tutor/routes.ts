import {
  consentSchema,
  exchangesSchema,
  helpReplySchema,
  helpRequestSchema,
  type TutorStatus,
  topicSchema,
  tutorStatusSchema,
} from '@cahier/core/api/tutor';
import type { FastifyRequest } from 'fastify';
import { requireUser, userOf } from '../accounts/guards.ts';
import { type Limit, spend } from '../accounts/throttle.ts';
import { tierOf } from '../billing/tier.ts';
import { MINUTE_MS } from '../clock.ts';
import type { Api } from '../http/api.ts';
import type { Services } from '../services.ts';
import { giveConsent, hasConsented, withdrawConsent } from './consent.ts';
import { loadExchanges } from './exchanges.ts';
import { answerQuestion, openExercise, type Student } from './help.ts';
import { countQuestionsLeft } from './quota.ts';
import { failOverdueRequests } from './requests.ts';

/** Refused requests count too: each has the checker judge a student's lines. */
const REQUESTS: Limit = { name: 'AI requests', count: 60, windowMs: 10 * MINUTE_MS };
const HELP_BODY_BYTES = 32_000;

export function tutorRoutes(api: Api, services: Services): void {
  const studentOf = async (request: FastifyRequest): Promise<Student> => ({
    userId: userOf(request).id,
    tier: await tierOf(services, userOf(request)),
  });
  const statusOf = async (request: FastifyRequest): Promise<TutorStatus> => {
    const { userId, tier } = await studentOf(request);
    await failOverdueRequests(services, userId);
    return {
      provider: services.answerer?.provider ?? null,
      hasConsented: await hasConsented(services, userId),
      questionsLeft: await countQuestionsLeft(services, userId, tier),
    };
  };
  const response = { 200: tutorStatusSchema };

  api.post(
    '/ai/help',
    {
      onRequest: requireUser,
      bodyLimit: HELP_BODY_BYTES,
      schema: { summary: 'Ask the AI about an exercise', body: helpRequestSchema, response: { 200: helpReplySchema } },
    },
    async (request) => {
      const student = await studentOf(request);
      await spend(services, REQUESTS, student.userId);
      const exchange = await answerQuestion(services, student, request.body, request.log);
      return { ...exchange, questionsLeft: await countQuestionsLeft(services, student.userId, student.tier) };
    },
  );

  api.get(
    '/ai/exchanges',
    {
      onRequest: requireUser,
      schema: {
        summary: 'Earlier answers on an exercise',
        querystring: topicSchema,
        response: { 200: exchangesSchema },
      },
    },
    async (request) => {
      const { userId, tier } = await studentOf(request);
      const { macros } = await openExercise(services, tier, request.query.exerciseId);
      return loadExchanges(services, userId, request.query, macros);
    },
  );

  api.get(
    '/ai/status',
    { onRequest: requireUser, schema: { summary: 'The provider, the consent and the questions left', response } },
    statusOf,
  );

  api.put(
    '/ai/consent',
    { onRequest: requireUser, schema: { summary: 'Consent to AI help', body: consentSchema, response } },
    async (request) => {
      await giveConsent(services, userOf(request).id, request.body);
      return statusOf(request);
    },
  );

  api.delete(
    '/ai/consent',
    { onRequest: requireUser, schema: { summary: 'Withdraw consent, and erase the questions asked', response } },
    async (request) => {
      await withdrawConsent(services, userOf(request).id);
      return statusOf(request);
    },
  );
}
