const ID = /^[\w-]{11}$/;
const ADDRESS =
  /^(?:https?:\/\/)?(?:[a-z]+\.)?(?:youtu\.be\/|youtube(?:-nocookie)?\.com\/(?:(?:embed|shorts|live|v)\/|watch\/?\?(?:\S*&)?v=))([\w-]{11})(?:[?&#/]\S*)?$/i;

/** The id in any YouTube address. The phone's player puts it in a script unescaped, so nothing else may pass. */
export function readVideoId(text: string): string | undefined {
  const pasted = text.trim();
  return ID.test(pasted) ? pasted : ADDRESS.exec(pasted)?.[1];
}
