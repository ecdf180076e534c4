import { isUtf8 } from 'node:buffer';
import type { ImportOrder } from '@cahier/core/api/authoring';
import type { Problem } from '@cahier/core/content/source';
import iconv from 'iconv-lite';

/** The encoding is the author's choice. Bytes that do not fit it are reported, never guessed at. */
export function decode(bytes: Uint8Array, encoding: ImportOrder['encoding']): { text: string; problem?: Problem } {
  const text = iconv.decode(Buffer.from(bytes), encoding).replace(/\r\n?/g, '\n');
  // A single-byte encoding decodes any bytes, and would turn the `é` of a UTF-8 file into `Ã©`.
  const isMisreadUtf8 = !encoding.startsWith('utf') && isUtf8(bytes);
  const invalidCharacter = isMisreadUtf8 ? /[\0\P{ASCII}]/u : /[\0\uFFFD\p{Surrogate}]/u;
  const index = text.split('\n').findIndex((line) => invalidCharacter.test(line));
  if (index < 0) return { text };
  return {
    text,
    problem: { line: index + 1, message: `L’encodage de ce fichier n’est pas ${encoding.toUpperCase()}.` },
  };
}
