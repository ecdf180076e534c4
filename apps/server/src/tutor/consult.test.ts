import { consult } from './consult.ts';

const briefing = { messages: [], fallback: { answer: 'Un indice écrit.', aiGenerated: false } };
const rejectReply = (text) => ({ faults: [{ kind: 'leak', text }] });

afterEach(() => jest.useRealTimers());

test.each([
  [10_000, 2],
  [15_000, 1],
])(
  'with a 25 s deadline, a model that takes %i ms per faulty reply is called %i time(s)',
  async (latencyMs, expectedCallCount) => {
    jest.useFakeTimers();
    const answer = jest.fn(async () => {
      jest.advanceTimersByTime(latencyMs);
      return 'La réponse est 4.';
    });
    const result = await consult({
      answerer: { deadlineMs: 25_000, answer },
      briefing,
      vet: rejectReply,
      startedAtMs: performance.now(),
    });
    expect(answer).toHaveBeenCalledTimes(expectedCallCount);
    expect(result.answer).toBe(briefing.fallback);
  },
);
