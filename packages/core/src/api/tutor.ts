import type { Document } from '@cahier/richtext/document';
import { z } from 'zod';
import { CONTENT_LIMITS, ID_PATTERN } from '../content/limits.ts';
import { AGE_BANDS } from '../tutor/consent.ts';
import { isAskable, TUTOR_LIMITS } from '../tutor/limits.ts';

export type TutorErrorCode =
  | 'tutor_off'
  | 'consent_required'
  | 'consent_refused'
  | 'not_found'
  | 'premium_required'
  | 'daily_limit'
  | 'free_cap'
  | 'in_progress'
  | 'tutor_failed';

const count = z.int().nonnegative();

/** What a student has put down on one question. It holds no verdict: the server works those out. */
const shownWorkSchema = z.object({
  /** For each field, its lines in order. */
  lines: z
    .array(z.array(z.string().max(TUTOR_LIMITS.lineCharacters)).max(TUTOR_LIMITS.lines))
    .max(CONTENT_LIMITS.fields)
    .default([]),
  chosen: z.array(count).max(CONTENT_LIMITS.choices).default([]),
  truth: z.boolean().optional(),
  hintsShown: count.default(0),
  stepsShown: count.default(0),
});
export type ShownWork = z.infer<typeof shownWorkSchema>;

/** An exercise, or with `seed` one draw of a drill. The query of `GET /ai/exchanges`. */
export const topicSchema = z.object({
  exerciseId: z.string().regex(ID_PATTERN),
  seed: z.coerce.number<number>().int().nonnegative().optional(),
});
export type Topic = z.infer<typeof topicSchema>;

/** `POST /ai/help` */
export const helpRequestSchema = topicSchema.extend({
  /** Made by the device. Sent again, it gets the stored answer at no cost. */
  id: z.string().regex(ID_PATTERN).optional(),
  question: z.string().trim().refine(isAskable, `Write 1 to ${TUTOR_LIMITS.questionCharacters} characters.`),
  /** Which of the exercise's questions is in hand. */
  questionIndex: count.default(0),
  /** By the index of the exercise's questions. */
  work: z.array(shownWorkSchema).max(CONTENT_LIMITS.questions).default([]),
});
export type HelpRequest = z.infer<typeof helpRequestSchema>;

const exchangeSchema = z.object({
  id: z.string(),
  questionIndex: z.number(),
  question: z.string(),
  /** Markdown with TeX. */
  answer: z.string(),
  /** The answer, ready to draw. */
  document: z.custom<Document>(),
  /** False when the exercise's written hint stands in for a reply that the guard stopped. */
  aiGenerated: z.boolean(),
});
export type Exchange = z.infer<typeof exchangeSchema>;

export const helpReplySchema = exchangeSchema.extend({ questionsLeft: z.number() });
export type HelpReply = z.infer<typeof helpReplySchema>;

/** `GET /ai/exchanges`, oldest first. */
export const exchangesSchema = z.array(exchangeSchema);

/** `PUT /ai/consent`. It holds for the provider that the student was told of, and for no other. */
export const consentSchema = z.object({
  provider: z.string().max(200),
  ageBand: z.enum(AGE_BANDS),
  parentAgrees: z.boolean().default(false),
});
export type Consent = z.infer<typeof consentSchema>;

/** `GET /ai/status`, and the reply to a change of consent. */
export const tutorStatusSchema = z.object({
  /** Null on a server that has no model. */
  provider: z.string().nullable(),
  hasConsented: z.boolean(),
  questionsLeft: z.number(),
});
export type TutorStatus = z.infer<typeof tutorStatusSchema>;
