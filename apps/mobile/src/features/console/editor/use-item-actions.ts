import type { ItemRecord, PublicationReply } from '@cahier/core/api/authoring';
import { createCopyTitle } from '@cahier/core/authoring/copy-title';
import { CONTENT_LIMITS } from '@cahier/core/content/limits';
import type { ItemSource, Problem } from '@cahier/core/content/source';
import { titleFault } from '@cahier/core/content/titles';
import { router } from 'expo-router';
import { useState } from 'react';
import { useStrings } from '../../../i18n/strings';
import { goBack } from '../../../ui/go-back';
import { showToast } from '../../../ui/toast';
import { createItem } from '../create-item';
import { editorHref, treeHref } from '../links';
import { useAction } from '../server';
import { consoleStrings } from '../strings';
import type { WorkingCopy } from '../use-working-copy';
import { editorStrings } from './strings';

export interface ItemActions {
  busy: boolean;
  /** The last attempt to publish that was refused, with the body that it was about. */
  refusal?: { body: string; problems: Problem[] };
  save: () => void;
  publish: () => void;
  /** Publishes any corrections with the signature. */
  signOff: (reviewer: string, then?: () => void) => void;
  unsign: () => void;
  unpublish: () => void;
  settleOffer: (take: boolean) => void;
  duplicate: () => void;
  remove: () => void;
}

export function useItemActions(record: ItemRecord, copy: WorkingCopy<ItemSource>): ItemActions {
  const t = useStrings(editorStrings);
  const common = useStrings(consoleStrings);
  const { run, busy } = useAction();
  const [refusal, setRefusal] = useState<ItemActions['refusal']>();
  const { source } = copy;
  const { chapterId, revision, status } = record;
  const path = `/items/${source.id}`;
  const edit = { chapterId, source, revision };
  const isTooLong = source.body.length > CONTENT_LIMITS.bodyCharacters;

  const refuse = (problems: Problem[]) => {
    setRefusal({ body: source.body, problems });
    showToast(t.notPublished, 'error');
  };
  const publish = (then: () => void, reviewer?: string) =>
    run(async (post) => {
      if (isTooLong || titleFault({ ...source, title: source.title.trim() })) return refuse([]);
      const reply = await post<PublicationReply>('/items/publish', { ...edit, reviewer });
      if (reply.problems.length > 0) return refuse(reply.problems);
      copy.settle(reply.record);
      setRefusal(undefined);
      then();
    });

  return {
    busy,
    refusal,
    save: () =>
      run(async (post) => {
        if (isTooLong) return showToast(t.tooLong, 'error');
        copy.settle(await post<ItemRecord>('/items/save', edit));
        showToast(common.saved, 'success');
      }),
    publish: () => publish(() => showToast(common.published, 'success')),
    signOff(reviewer, then = () => showToast(t.signed, 'success')) {
      // Signing alone is no edit, so a shipped item goes on following the course.
      if (status === 'published' && !copy.isUnsaved)
        run((post) => post(`${path}/review`, { revision, reviewer }).then(then));
      else publish(then, reviewer);
    },
    unsign: () => run((post) => post(`${path}/review`, { revision, reviewer: null })),
    unpublish: () => run((post) => post(`${path}/unpublish`, { revision }).then(() => showToast(common.unpublished))),
    settleOffer: (take) =>
      run(async (post) => {
        const {
          record: settled,
          problems: [problem],
        } = await post<PublicationReply>(`${path}/offer`, { revision, take });
        if (problem) showToast(problem.message, 'error');
        else if (take) copy.settle(settled);
      }),
    duplicate: () =>
      run(async (post) => {
        const title = createCopyTitle(source.title);
        router.replace(editorHref(await createItem(post, chapterId, { ...source, title })));
        showToast(t.duplicated, 'success');
      }),
    remove: () =>
      run(async (post) => {
        await post(`${path}/delete`, { revision });
        copy.discard();
        goBack(treeHref(chapterId));
      }),
  };
}
