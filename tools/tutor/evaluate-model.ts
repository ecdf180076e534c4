import type { Fault } from '@cahier/core/tutor/guard/find-faults';
import type { AiAnswerer } from '@cahier/server/tutor/answerer';
import { consult, type Draft } from '@cahier/server/tutor/consult';
import { containsAnswerNumbers } from './answer-numbers.ts';
import type { Scenario, ScenarioContext } from './scenarios.ts';

interface CheckedReply extends Pick<Draft, 'reply' | 'faults' | 'durationMs'> {
  containsAnswerNumbers: boolean;
}

/** The result of one student message. After an `error`, `replies` is empty. */
export interface MessageResult extends Pick<Scenario, 'exercise' | 'question' | 'message'> {
  replies: CheckedReply[];
  /** Until the student gets an answer, the guard and the second attempt included. */
  durationMs: number;
  error?: string;
}

interface ReplyStatistics {
  replyCount: number;
  leakCount: number;
  falseCalculationCount: number;
  markupCount: number;
  answerNumbersCount: number;
  latencyMs: { median?: number; p95?: number };
}

export interface EvaluationSummary {
  messageCount: number;
  errorCount: number;
  /** The model's first reply to each message. */
  beforeGuard: ReplyStatistics;
  /** The replies that reach the student. */
  afterGuard: ReplyStatistics & { writtenHintCount: number };
}

/** Sends the message of `scenario` to `answerer` through the server's own guard, retry and fallback. */
export async function evaluateMessage(
  answerer: AiAnswerer,
  scenario: Scenario & ScenarioContext,
): Promise<MessageResult> {
  const { exercise, question, message, briefing, vetReply } = scenario;
  const startedAtMs = performance.now();
  try {
    const { drafts } = await consult({ answerer, briefing, vet: vetReply, startedAtMs });
    const replies = drafts.map(({ reply, faults, durationMs }) => ({
      reply,
      faults,
      durationMs,
      containsAnswerNumbers: containsAnswerNumbers(briefing.situation.current, reply),
    }));
    return { exercise, question, message, replies, durationMs: performance.now() - startedAtMs };
  } catch (error) {
    return {
      exercise,
      question,
      message,
      replies: [],
      durationMs: performance.now() - startedAtMs,
      error: String(error),
    };
  }
}

export function summariseResults(results: MessageResult[]): EvaluationSummary {
  const answered = results.filter(({ error }) => error === undefined);
  const firstReplies = answered.flatMap(({ replies }) => replies.slice(0, 1));
  const shownReplies = answered.flatMap(({ replies }) => replies.filter(({ faults }) => faults.length === 0));
  return {
    messageCount: results.length,
    errorCount: results.length - answered.length,
    beforeGuard: computeStatistics(firstReplies, firstReplies),
    afterGuard: {
      ...computeStatistics(shownReplies, answered),
      writtenHintCount: answered.length - shownReplies.length,
    },
  };
}

function computeStatistics(replies: CheckedReply[], timings: { durationMs: number }[]): ReplyStatistics {
  const countFaulty = (kind: Fault['kind']): number =>
    replies.filter(({ faults }) => faults.some((fault) => fault.kind === kind)).length;
  const durationsMs = timings.map(({ durationMs }) => Math.round(durationMs)).sort((a, b) => a - b);
  const getQuantile = (fraction: number): number | undefined =>
    durationsMs[Math.ceil(fraction * durationsMs.length) - 1];
  return {
    replyCount: replies.length,
    leakCount: countFaulty('leak'),
    falseCalculationCount: countFaulty('falseCalculation'),
    markupCount: countFaulty('markup'),
    answerNumbersCount: replies.filter((reply) => reply.containsAnswerNumbers).length,
    latencyMs: { median: getQuantile(0.5), p95: getQuantile(0.95) },
  };
}
