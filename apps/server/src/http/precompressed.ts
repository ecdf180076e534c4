import { createHash } from 'node:crypto';
import { promisify } from 'node:util';
import zlib from 'node:zlib';
import { negotiate } from '@fastify/accept-negotiator';
import type { FastifyReply, FastifyRequest } from 'fastify';

const brotli = promisify(zlib.brotliCompress);
const gzip = promisify(zlib.gzip);
const gunzip = promisify(zlib.gunzip);

/** Quality 9 makes a pack 2 % smaller, but its encoder takes about 30 MB more. */
const BROTLI_QUALITY = 6;

/** A JSON reply that is compressed once and sent many times. */
export interface Precompressed {
  etag: string;
  br: Buffer;
  gzip: Buffer;
}

export async function compress(bytes: Buffer, brotliQuality = BROTLI_QUALITY): Promise<Omit<Precompressed, 'etag'>> {
  const params = { [zlib.constants.BROTLI_PARAM_QUALITY]: brotliQuality };
  const [br, gzipped] = await Promise.all([brotli(bytes, { params }), gzip(bytes)]);
  return { br, gzip: gzipped };
}

export async function precompress(value: unknown): Promise<Precompressed> {
  const json = Buffer.from(JSON.stringify(value));
  return { etag: `"${createHash('sha256').update(json).digest('base64url')}"`, ...(await compress(json)) };
}

export async function sendPrecompressed(
  request: FastifyRequest,
  reply: FastifyReply,
  body: Precompressed,
): Promise<FastifyReply> {
  // The tag is weak because every encoding shares it.
  reply.headers({ etag: `W/${body.etag}`, vary: 'Accept-Encoding, Authorization' });
  if (request.headers['if-none-match']?.includes(body.etag)) return reply.code(304).send();

  reply.type('application/json; charset=utf-8');
  const encoding = negotiate(request.headers['accept-encoding'] ?? '', ['br', 'gzip']);
  if (!encoding) return reply.send(await gunzip(body.gzip));
  return reply.header('content-encoding', encoding).send(body[encoding]);
}
