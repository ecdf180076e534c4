export function treeHref(chapterId?: string): string {
  return chapterId ? `/console?chapter=${chapterId}` : '/console';
}

export function editorHref(itemId: string, { review, seed }: { review?: boolean; seed?: number | null } = {}): string {
  if (review) return `/console/item/${itemId}?review=1`;
  return seed ? `/console/item/${itemId}?seed=${seed}` : `/console/item/${itemId}`;
}
