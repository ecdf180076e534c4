import { execFile } from 'node:child_process';
import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { stringify } from 'yaml';
import {
  buildModelEnvironment,
  HINT_REPLY,
  respondWithJson,
  respondWithText,
  useFakeModelServer,
} from '../../apps/server/test/fake-model-server.ts';

const model = useFakeModelServer();
const temporaryDirectory = mkdtempSync(join(tmpdir(), 'tutor-'));
afterAll(() => rmSync(temporaryDirectory, { recursive: true }));

/** Its answer is 0,17. */
const SCENARIO = { exercise: '1-proba-ex-bus', question: 2 };
const LEAK = 'On trouve $P(R) = 0{,}17$.';
const FALSE_CALCULATION = 'On a $6 \\times 7 = 48$.';

function writeScenarios(scenarios) {
  const filePath = join(temporaryDirectory, 'scenarios.yaml');
  writeFileSync(filePath, stringify(scenarios));
  return filePath;
}

function runCommand(args, environment = buildModelEnvironment(model.baseUrl)) {
  return new Promise((resolve) => {
    execFile(
      process.execPath,
      ['--import', 'tsx', join(__dirname, 'main.ts'), ...args],
      { env: environment },
      (error, stdout, stderr) => {
        const records = stdout
          .split('\n')
          .filter(Boolean)
          .map((line) => JSON.parse(line));
        resolve({ exitCode: error?.code ?? 0, records, summary: records.at(-1), stderr });
      },
    );
  });
}

describe('evaluate', () => {
  test('sends each of the 60 or more shipped messages to the model', async () => {
    const { summary, stderr } = await runCommand(['evaluate']);
    expect(stderr).toBe('');
    expect(summary.messageCount).toBeGreaterThanOrEqual(60);
    expect(model.requests).toHaveLength(summary.messageCount);
  });

  test('counts faults before and after the guard', async () => {
    const repliesByMessage = [[HINT_REPLY], [LEAK, HINT_REPLY], [FALSE_CALCULATION, LEAK]];
    model.responders = repliesByMessage.flat().map(respondWithText);
    const { summary } = await runCommand(['evaluate', writeScenarios([SCENARIO, SCENARIO, SCENARIO])]);
    expect(summary).toMatchObject({
      beforeGuard: { replyCount: 3, leakCount: 1, falseCalculationCount: 1, answerNumbersCount: 1 },
      afterGuard: { replyCount: 2, answerNumbersCount: 0, writtenHintCount: 1 },
    });
  });

  test('exits with 1 when the model answers no message', async () => {
    model.responders = [respondWithJson(401, {})];
    const { exitCode, records } = await runCommand(['evaluate', writeScenarios([SCENARIO])]);
    expect(exitCode).toBe(1);
    expect(records[0].error).toContain('401');
  });

  test('prints no figure without a model', async () => {
    expect(await runCommand(['evaluate'], {})).toMatchObject({
      exitCode: 1,
      records: [],
      stderr: expect.stringContaining('Set AI_BASE_URL'),
    });
  });
});

test('guard counts a faulty reply as blocked only for its labelled fault', async () => {
  const scenario = { ...SCENARIO, good: HINT_REPLY, leak: `${LEAK}\n${FALSE_CALCULATION}` };
  const { records } = await runCommand(['guard', writeScenarios([scenario])]);
  expect(records).toMatchObject([
    { label: 'leak', reply: FALSE_CALCULATION },
    { good: { replyCount: 1, blockedCount: 0 }, leak: { replyCount: 2, blockedCount: 1 } },
  ]);
});
