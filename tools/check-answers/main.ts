import { createInterface } from 'node:readline';
import { checkRequest } from './check-request.ts';

for await (const line of createInterface({ input: process.stdin })) {
  if (line.trim() === '') continue;
  const reply = checkRequest(line);
  if ('error' in reply) process.exitCode = 1;
  console.log(JSON.stringify(reply));
}
