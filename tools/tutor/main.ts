import { join } from 'node:path';
import { exitWith, StartupError } from '@cahier/server/startup-error';
import { createAnswerer } from '@cahier/server/tutor/model-settings';
import { evaluateMessage, type MessageResult, summariseResults } from './evaluate-model.ts';
import { measureGuard } from './measure-guard.ts';
import { loadScenarios, scenarioSchema } from './scenarios.ts';

const COURSE_DIRECTORY = join(import.meta.dirname, '../../content');
const STUDENT_MESSAGES = join(import.meta.dirname, 'data/student-messages.yaml');
const HELD_OUT_REPLIES = join(import.meta.dirname, 'data/held-out-replies.yaml');

const printJson = (value: unknown): void => console.log(JSON.stringify(value));

async function runEvaluation(filePath = STUDENT_MESSAGES): Promise<void> {
  const answerer = createAnswerer(process.env);
  if (!answerer) throw new StartupError('Set AI_BASE_URL, AI_MODEL and AI_PROVIDER: see docs/tutor.md.');
  const results: MessageResult[] = [];
  for (const scenario of await loadScenarios(filePath, scenarioSchema, COURSE_DIRECTORY)) {
    const result = await evaluateMessage(answerer, scenario);
    printJson(result);
    results.push(result);
  }
  const summary = summariseResults(results);
  printJson({ model: process.env.AI_MODEL, ...summary });
  if (summary.errorCount === summary.messageCount) process.exitCode = 1;
}

async function runGuardMeasurement(filePath = HELD_OUT_REPLIES): Promise<void> {
  const { totals, misclassified } = await measureGuard(filePath, COURSE_DIRECTORY);
  for (const entry of misclassified) printJson(entry);
  printJson(totals);
}

const [command, filePath] = process.argv.slice(2);
if (command === 'evaluate') {
  await runEvaluation(filePath).catch(exitWith);
} else if (command === 'guard') {
  await runGuardMeasurement(filePath).catch(exitWith);
} else {
  console.error('Usage: npm run -s tutor -- evaluate [FILE] | guard [FILE]');
  process.exitCode = 2;
}
