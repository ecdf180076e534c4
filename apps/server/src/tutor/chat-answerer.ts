import { z } from 'zod';
import type { AiAnswerer } from './answerer.ts';

export interface ChatOptions extends Pick<AiAnswerer, 'provider' | 'deadlineMs'> {
  /** What comes before `/chat/completions`. */
  baseUrl: string;
  model: string;
  apiKey?: string;
  /** Added to each request. Providers name their token cap differently, and Mistral refuses unknown fields. */
  fields: Record<string, unknown>;
}

/** Far more than the prompt asks for. It bounds the guard's work. */
const MOST_CHARACTERS = 6000;
/** Some servers leave a model's reasoning in its reply, with or without the opening tag. It holds the solution. */
const THOUGHTS = /^[^]*<\/think>|<think>[^]*$/g;

const chunkSchema = z.object({ type: z.string(), text: z.string().optional() });
const choiceSchema = z.object({
  finish_reason: z.string().nullish(),
  message: z.object({ content: z.union([z.string(), z.array(chunkSchema)]).nullish(), refusal: z.string().nullish() }),
});
const completionSchema = z.object({ choices: z.tuple([choiceSchema], z.unknown()) });

/** For the OpenAI-compatible chat API. It calls `fetch`, as the vendors' clients retry and wait past a deadline. */
export function createChatAnswerer({ baseUrl, model, apiKey, fields, provider, deadlineMs }: ChatOptions): AiAnswerer {
  return {
    provider,
    deadlineMs,
    async answer(messages, signal) {
      const response = await fetch(`${baseUrl.replace(/\/+$/, '')}/chat/completions`, {
        method: 'POST',
        headers: { 'content-type': 'application/json', ...(apiKey && { authorization: `Bearer ${apiKey}` }) },
        body: JSON.stringify({ ...fields, model, messages }),
        redirect: 'error',
        signal,
      });
      if (response.ok) return textOf(completionSchema.parse(await response.json()).choices[0]);
      // The body is not logged: it may quote the key or the student.
      await response.body?.cancel();
      throw new Error(`The model's server answered ${response.status}.`);
    },
  };
}

function textOf({ finish_reason: ending, message: { content, refusal } }: z.infer<typeof choiceSchema>): string {
  if (refusal) throw new Error('The model refused to answer.');
  if (ending !== 'stop') throw new Error(`The model's reply was cut short (${ending}).`);
  const parts = Array.isArray(content)
    ? content.filter(({ type }) => type === 'text').map(({ text }) => text)
    : [content];
  const text = parts.join('').replace(THOUGHTS, '').trim();
  if (!text) throw new Error("The model's reply is empty.");
  if (text.length > MOST_CHARACTERS) throw new Error("The model's reply is too long.");
  return text;
}
