import { parseStored } from '@cahier/core/sync/key-value-store';
import { z } from 'zod';
import { readIfGiven } from '../settings.ts';
import type { AiAnswerer } from './answerer.ts';
import { createChatAnswerer } from './chat-answerer.ts';

// docs/tutor.md describes each of these.

const modelSettings = z.object({
  AI_BASE_URL: z.url({ protocol: /^https?$/, error: 'the address before /chat/completions, such as https://host/v1' }),
  AI_MODEL: z.string('the model’s name at that address').trim(),
  AI_PROVIDER: z.string('the name of whoever runs the model, as students will read it').trim().max(200),
  AI_API_KEY: z.string().trim().optional(),
  AI_DEADLINE_SECONDS: z.coerce.number('a number of seconds, 28 at most').positive().max(28).default(25),
  AI_REQUEST_FIELDS: z
    .string()
    .transform((json) => parseStored<unknown>(json))
    .pipe(z.record(z.string(), z.unknown(), 'a JSON object, such as {"max_completion_tokens": 2000}'))
    .default({ max_tokens: 800 }),
});

/** The real model, if the environment sets one up. */
export function createAnswerer(environment: NodeJS.ProcessEnv): AiAnswerer | undefined {
  const settings = readIfGiven(modelSettings, environment);
  if (!settings) return undefined;
  return createChatAnswerer({
    baseUrl: settings.AI_BASE_URL,
    model: settings.AI_MODEL,
    provider: settings.AI_PROVIDER,
    apiKey: settings.AI_API_KEY,
    deadlineMs: Math.round(settings.AI_DEADLINE_SECONDS * 1000),
    fields: settings.AI_REQUEST_FIELDS,
  });
}
