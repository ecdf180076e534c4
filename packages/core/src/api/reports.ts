import { z } from 'zod';
import { ID_PATTERN } from '../content/limits.ts';
import { REPORT_LIMITS, REPORT_REASONS } from '../content/reports.ts';
import { ITEM_TYPES } from '../content/source.ts';

/** `POST /reports`. Anyone may report an item. Reporting an AI answer takes an account, as getting one does. */
export const newReportSchema = z.object({
  /** Made by the device, so that sending twice files one report. */
  id: z.string().regex(ID_PATTERN),
  itemId: z.string().regex(ID_PATTERN),
  /** Which draw of a drill the student saw. */
  seed: z.int().nonnegative().optional(),
  /** The text of the AI's answer about that item, when the answer is what is reported. */
  aiAnswer: z.string().min(1).max(REPORT_LIMITS.aiAnswerCharacters).optional(),
  reason: z.enum(REPORT_REASONS),
  comment: z.string().trim().max(REPORT_LIMITS.commentCharacters),
});
export type NewReport = z.infer<typeof newReportSchema>;
export type ReportTarget = Pick<NewReport, 'itemId' | 'seed' | 'aiAnswer'>;

const reportSchema = z.object({
  id: z.string(),
  itemId: z.string(),
  itemType: z.enum(ITEM_TYPES),
  itemLabel: z.string(),
  chapterTitle: z.string(),
  seed: z.number().nullable(),
  aiAnswer: z.string().nullable(),
  reason: z.enum(REPORT_REASONS),
  comment: z.string(),
  day: z.string(),
});
export type Report = z.infer<typeof reportSchema>;

/** `GET /reports`, for authors: the oldest open reports, and how many are open in all. */
export const inboxSchema = z.object({ reports: z.array(reportSchema), total: z.number() });
export type Inbox = z.infer<typeof inboxSchema>;
export const inboxQuerySchema = z.object({ itemId: z.string().regex(ID_PATTERN).optional() });

/** `DELETE /reports/:id` closes a report. */
export const reportParamsSchema = z.object({ id: z.string().regex(ID_PATTERN) });
