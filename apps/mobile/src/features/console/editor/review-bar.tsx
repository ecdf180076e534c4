import { router } from 'expo-router';
import BadgeCheck from 'lucide-react-native/icons/badge-check';
import { type ReactNode, useState } from 'react';
import { View } from 'react-native';
import { joinFacts } from '../../../i18n/format';
import { useStrings } from '../../../i18n/strings';
import { Button } from '../../../ui/button';
import { goBack } from '../../../ui/go-back';
import { Text } from '../../../ui/text';
import { showToast } from '../../../ui/toast';
import { editorHref, treeHref } from '../links';
import { layout } from '../parts/layout';
import { leftToReview } from '../review-order';
import { useEntries } from '../server';
import type { Editing } from './editing';
import { SignSheet, useReviewerName } from './sign-sheet';
import { editorStrings } from './strings';

/** One press publishes the corrections, signs the item off and opens the next. */
export function ReviewBar({ record: { chapterId, draft }, copy, actions }: Editing): ReactNode {
  const t = useStrings(editorStrings);
  const entries = useEntries(chapterId).data?.items;
  const name = useReviewerName()[0].trim();
  const [asksName, setAsksName] = useState(false);

  const goOn = () => {
    const [next] = leftToReview(entries ?? [], draft.id);
    if (next) return router.replace(editorHref(next.id, { review: true }));
    showToast(t.reviewDone, 'success');
    goBack(treeHref(chapterId));
  };
  const sign = (reviewer: string) => actions.signOff(reviewer, goOn);

  return (
    <>
      <Text variant="caption" color="soft" align="center">
        {joinFacts(entries && t.toReview(leftToReview(entries).length), name && t.signingAs(name))}
      </Text>
      <View style={layout.row}>
        <Button
          variant="secondary"
          label={t.skip}
          disabled={!entries || actions.busy}
          onPress={goOn}
          style={layout.fill}
        />
        <Button
          icon={BadgeCheck}
          label={t.signAndNext}
          busy={actions.busy}
          disabled={!entries || copy.hasConflict}
          onPress={() => (name ? sign(name) : setAsksName(true))}
          style={layout.fill}
        />
      </View>
      {asksName && <SignSheet onSign={sign} onClose={() => setAsksName(false)} />}
    </>
  );
}
