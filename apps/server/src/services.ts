import type { ReceiptVerifiers } from './billing/receipt-verifier.ts';
import type { Clock } from './clock.ts';
import type { CompilerPool } from './compiler/compiler-pool.ts';
import type { Database } from './database/database.ts';
import type { Mailer } from './mail/mailer.ts';
import type { AiAnswerer } from './tutor/answerer.ts';

/** All that the server needs from outside. An entry point hands it in; an absent service turns its feature off. */
export interface Services {
  db: Database;
  clock: Clock;
  compiler: CompilerPool;
  /** Signs session tokens, and keys the hashes of codes and addresses. */
  secret: string;
  mailer?: Mailer;
  receipts?: ReceiptVerifiers;
  answerer?: AiAnswerer;
  /** How many AI questions all free accounts together may ask in a day. */
  freeAiCap?: number;
}
