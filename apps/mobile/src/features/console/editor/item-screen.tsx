import type { ItemRecord } from '@cahier/core/api/authoring';
import type { ReactNode } from 'react';
import { WaitingScreen } from '../parts/waiting-screen';
import { useFetched } from '../server';
import { useWorkingCopy } from '../use-working-copy';
import { type EditorOptions, ItemEditor } from './item-editor';

export function ConsoleItemScreen({ itemId, ...options }: EditorOptions & { itemId: string }): ReactNode {
  const path = `/authoring/items/${itemId}`;
  const record = useFetched<ItemRecord>(path);
  return record.status === 'ready' ? (
    <OpenItem path={path} record={record.data} {...options} />
  ) : (
    <WaitingScreen {...record} />
  );
}

function OpenItem({ path, ...props }: EditorOptions & { path: string; record: ItemRecord }): ReactNode {
  const copy = useWorkingCopy(path, props.record.draft);
  return copy.loaded ? <ItemEditor copy={copy} {...props} /> : <WaitingScreen status="loading" />;
}
