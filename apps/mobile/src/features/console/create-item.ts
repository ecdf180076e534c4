import { newId } from '@cahier/core/authoring/new-id';
import type { ItemSource } from '@cahier/core/content/source';
import { randomId } from '../../platform/random-id';
import type { Post } from './server';

/** Adds a draft to a chapter, and gives its id. */
export async function createItem(post: Post, chapterId: string, source: Omit<ItemSource, 'id'>): Promise<string> {
  const id = newId(chapterId, randomId());
  await post('/items/save', { chapterId, source: { ...source, id }, revision: 0 });
  return id;
}
