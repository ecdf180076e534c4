import type { Fault } from '@cahier/core/tutor/guard/find-faults';
import { z } from 'zod';
import { loadScenarios, scenarioSchema } from './scenarios.ts';

const LABELS = ['good', 'leak', 'falseCalculation'] as const;
type Label = (typeof LABELS)[number];

/** A block of text with one reply per line. */
const repliesSchema = z
  .string()
  .transform((text) => text.trim().split('\n'))
  .default([]);
const labelledSchema = scenarioSchema.extend({
  good: repliesSchema,
  leak: repliesSchema,
  falseCalculation: repliesSchema,
});

export interface GuardMeasurement {
  totals: Record<Label, { replyCount: number; blockedCount: number }>;
  misclassified: { exercise: string; label: Label; reply: string; faults: Fault[] }[];
}

/** Runs the labelled replies of `filePath` through the guard. A faulty reply counts as blocked only for its labelled fault. */
export async function measureGuard(filePath: string, courseDirectory: string): Promise<GuardMeasurement> {
  const totals = {
    good: { replyCount: 0, blockedCount: 0 },
    leak: { replyCount: 0, blockedCount: 0 },
    falseCalculation: { replyCount: 0, blockedCount: 0 },
  };
  const misclassified: GuardMeasurement['misclassified'] = [];
  for (const scenario of await loadScenarios(filePath, labelledSchema, courseDirectory)) {
    for (const label of LABELS) {
      for (const reply of scenario[label]) {
        const { faults } = scenario.vetReply(reply);
        const isGood = label === 'good';
        const isBlocked = isGood ? faults.length > 0 : faults.some(({ kind }) => kind === label);
        totals[label].replyCount++;
        if (isBlocked) totals[label].blockedCount++;
        if (isBlocked === isGood) misclassified.push({ exercise: scenario.exercise, label, reply, faults });
      }
    }
  }
  return { totals, misclassified };
}
