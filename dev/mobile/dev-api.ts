export const API_URL = process.env.EXPO_PUBLIC_API_URL ?? '';

/** Calls the dev server's own routes: a GET, or a POST if there is a body. */
export async function askDevServer<Reply>(path: string, body?: object): Promise<Reply> {
  const post = { method: 'POST', headers: { 'content-type': 'application/json' }, body: JSON.stringify(body) };
  const response = await fetch(`${API_URL}/api/dev${path}`, body && post);
  if (!response.ok) throw new Error(`The dev server answered ${response.status} to ${path}.`);
  return (await response.json()) as Reply;
}
