import { aborted } from 'node:util';
import { askAgain, type ChatMessage } from '@cahier/core/tutor/prompt';
import type { AiAnswerer } from './answerer.ts';
import type { Briefing, Vetting } from './briefing.ts';
import type { Answer } from './requests.ts';

export interface Draft extends Vetting {
  reply: string;
  durationMs: number;
}

export interface Consultation {
  answer: Answer;
  /** Each reply of the model, shown or not. */
  drafts: Draft[];
}

interface Options {
  answerer: AiAnswerer;
  briefing: Briefing;
  vet: (reply: string) => Vetting | Promise<Vetting>;
  /** When the deadline started to run, by `performance.now()`. */
  startedAtMs: number;
}

/**
 * Asks the model. After a fault it asks once more if time allows, then falls back on the written hint. Rejects when
 * there is no first reply.
 */
export async function consult({ answerer, briefing, vet, startedAtMs }: Options): Promise<Consultation> {
  const timeLeftMs = (): number => Math.max(0, Math.round(startedAtMs + answerer.deadlineMs - performance.now()));
  const deadline = AbortSignal.timeout(timeLeftMs());
  const write = async (messages: ChatMessage[]): Promise<Draft> => {
    const askedAtMs = performance.now();
    const reply = await answerer.answer(messages, deadline);
    const durationMs = performance.now() - askedAtMs;
    // The guard may have to queue behind an author's import.
    const vetting = await Promise.race([vet(reply), aborted(deadline, briefing).then(() => undefined)]);
    if (!vetting) throw new Error('The deadline passed before the reply was checked.');
    return { ...vetting, reply, durationMs };
  };

  const first = await write(briefing.messages);
  const drafts = [first];
  if (first.faults.length > 0 && timeLeftMs() > first.durationMs) {
    const second = await write(askAgain(briefing.messages, first.reply, first.faults)).catch(() => undefined);
    if (second) drafts.push(second);
  }
  const sound = drafts.find(({ faults }) => faults.length === 0);
  const answer = sound ? { answer: sound.reply, document: sound.document, aiGenerated: true } : briefing.fallback;
  return { answer, drafts };
}
