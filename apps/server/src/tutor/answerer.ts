import type { ChatMessage } from '@cahier/core/tutor/prompt';

export interface AiAnswerer {
  /** Who receives the questions, as students are told before they consent. */
  provider: string;
  /** For all of one question, a second try included. */
  deadlineMs: number;
  /** Gives a whole reply, in Markdown with TeX. Rejects for anything less, and as soon as `signal` aborts. */
  answer(messages: ChatMessage[], signal: AbortSignal): Promise<string>;
}
