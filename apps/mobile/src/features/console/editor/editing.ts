import type { ChapterRecord, ItemRecord } from '@cahier/core/api/authoring';
import type { ItemSource } from '@cahier/core/content/source';
import type { WorkingCopy } from '../use-working-copy';
import type { ItemActions } from './use-item-actions';

/** What each part of the editor is given. */
export interface Editing {
  record: ItemRecord;
  copy: WorkingCopy<ItemSource>;
  actions: ItemActions;
  /** Absent while it loads. */
  chapter?: ChapterRecord;
}
