import { readBody } from '@cahier/core/content/body/read-body';
import type { CourseItem, FileProblem } from '@cahier/server/catalogue/read-course';

const TIMEOUT_MILLIS = 10_000;

const REFUSALS: Record<number, string> = {
  400: "n'existe pas",
  401: 'ne peut pas être intégrée',
  403: 'est privée',
  404: "n'existe pas",
};

async function findRefusal(videoId: string, oembedUrl: string): Promise<string | undefined> {
  const url = new URL(oembedUrl);
  url.searchParams.set('url', `https://www.youtube.com/watch?v=${videoId}`);
  url.searchParams.set('format', 'json');
  try {
    const response = await fetch(url, { signal: AbortSignal.timeout(TIMEOUT_MILLIS) });
    await response.body?.cancel();
    return response.ok
      ? undefined
      : (REFUSALS[response.status] ?? `n'a pas pu être vérifiée (HTTP ${response.status})`);
  } catch {
    return `n'a pas pu être vérifiée (${url.host} ne répond pas)`;
  }
}

/** One request at a time, to stay under the service's rate limit. */
export async function checkVideos(videos: CourseItem[], oembedUrl: string): Promise<FileProblem[]> {
  const problems: FileProblem[] = [];
  for (const { source, file, line } of videos) {
    const { body } = readBody(source.type, source.body);
    if (body.type !== 'video') continue;
    const refusal = await findRefusal(body.videoId, oembedUrl);
    if (refusal) problems.push({ file, line, message: `La vidéo ${body.videoId} ${refusal}.` });
  }
  return problems;
}
