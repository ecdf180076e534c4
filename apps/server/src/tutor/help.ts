import { randomUUID } from 'node:crypto';
import type { Exchange, HelpRequest } from '@cahier/core/api/tutor';
import { canOpen, type Tier } from '@cahier/core/content/access';
import type { FastifyBaseLogger } from 'fastify';
import { loadPublishedSource, type PublishedSource } from '../catalogue/published.ts';
import type { Services } from '../services.ts';
import { hasConsented } from './consent.ts';
import { consult } from './consult.ts';
import { loadExchanges } from './exchanges.ts';
import { tutorRefusal } from './refusals.ts';
import { failOverdueRequests, failRequest, finishRequest, openRequest } from './requests.ts';

const EXCHANGES_IN_PROMPT = 6;

export interface Student {
  userId: string;
  tier: Tier;
}

/** A draft is refused in the same words as an id that does not exist. */
export async function openExercise({ db }: Services, tier: Tier, exerciseId: string): Promise<PublishedSource> {
  const exercise = await loadPublishedSource(db, exerciseId);
  if (!exercise) throw tutorRefusal('not_found');
  if (!canOpen(exercise.source, tier)) throw tutorRefusal('premium_required');
  return exercise;
}

/** Every check comes before the quota is touched, and the quota is committed before the model is called. */
export async function answerQuestion(
  services: Services,
  { userId, tier }: Student,
  asking: HelpRequest,
  log: FastifyBaseLogger,
): Promise<Exchange> {
  const startedAtMs = performance.now();
  const { answerer, compiler } = services;
  const { id = randomUUID(), question, questionIndex } = asking;
  if (!answerer) throw tutorRefusal('tutor_off');
  if (!(await hasConsented(services, userId))) throw tutorRefusal('consent_required');
  const { source, grade, macros } = await openExercise(services, tier, asking.exerciseId);

  const earlier = await loadExchanges(services, userId, asking, macros);
  const stored = earlier.find((exchange) => exchange.id === id);
  if (stored) return stored;
  const exchanges = earlier.slice(-EXCHANGES_IN_PROMPT);
  const briefing = await compiler.run('briefTutor', { source, grade, asking, exchanges, macros });
  if (!briefing) throw tutorRefusal('not_found');

  await failOverdueRequests(services, userId);
  const ticket = await openRequest(services, userId, tier, { ...asking, id });
  try {
    const vet = (reply: string) => compiler.run('vetReply', { situation: briefing.situation, reply, macros });
    const { answer, drafts } = await consult({ answerer, briefing, vet, startedAtMs });
    const faults = drafts.flatMap((draft) => draft.faults.map(({ kind }) => kind));
    if (faults.length > 0) log.warn({ exerciseId: source.id, faults }, 'the guard stopped a reply');
    await finishRequest(services, ticket, answer);
    return { id, question, questionIndex, ...answer };
  } catch (cause) {
    await failRequest(services, ticket);
    throw tutorRefusal('tutor_failed', cause);
  }
}
