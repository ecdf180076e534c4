import type { Problem } from '@cahier/core/content/source';
import KeyboardOff from 'lucide-react-native/icons/keyboard-off';
import { type ReactNode, useCallback, useRef, useState } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';
import { joinFacts } from '../../../i18n/format';
import { useStrings } from '../../../i18n/strings';
import { Header } from '../../../ui/header';
import { IconButton } from '../../../ui/icon-button';
import { Screen } from '../../../ui/screen';
import { TabStrip } from '../../../ui/tab-strip';
import { space } from '../../../ui/theme';
import { useWide } from '../../../ui/use-wide';
import { newSeed } from '../../answer/new-seed';
import { contentStrings } from '../../content/strings';
import { hasForm } from '../fields/body-fields';
import { treeHref } from '../links';
import { StatusBadge } from '../parts/badge';
import { layout, TWO_PANES_WIDTH } from '../parts/layout';
import { OtherVersions } from '../parts/other-versions';
import { SaveBar } from '../parts/save-bar';
import { type Follow, FollowContext } from '../preview/following-page';
import { PreviewPane } from '../preview/preview-pane';
import { usePreview } from '../preview/use-preview';
import { useChapters } from '../server';
import { ContentTab } from './content-tab';
import type { Editing } from './editing';
import { ItemMenu } from './item-menu';
import { ItemSettings } from './item-settings';
import { ProblemList } from './problem-list';
import { ReviewBar } from './review-bar';
import { editorStrings } from './strings';
import { useItemActions } from './use-item-actions';
import { useKeyboardOpen } from './use-keyboard-open';

const TABS = ['content', 'settings', 'preview'] as const;

export interface EditorOptions {
  /** Goes through the chapter: read, correct, sign off, next. */
  isReview: boolean;
  /** The draw of a drill to open on, as a student reported it. */
  firstSeed?: number;
}

export function ItemEditor({
  record,
  copy,
  isReview,
  firstSeed = 1,
}: EditorOptions & Pick<Editing, 'record' | 'copy'>): ReactNode {
  const t = useStrings(editorStrings);
  const { types } = useStrings(contentStrings);
  const wide = useWide();
  const { type, title, body } = copy.source;
  const chapter = useChapters().data?.find(({ draft }) => draft.id === record.chapterId);
  const actions = useItemActions(record, copy);
  const editing = { record, copy, actions, chapter };

  const [chosenTab, setTab] = useState<(typeof TABS)[number]>(isReview ? 'preview' : 'content');
  // A wide screen has the preview beside the form.
  const tabs = TABS.filter((each) => !wide || each !== 'preview');
  const tab = tabs.includes(chosenTab) ? chosenTab : 'content';
  const [asText, setAsText] = useState(!hasForm(type));
  const follow = useRef<Follow>(null);
  // A phone's keyboard leaves room for the text alone.
  const isCramped = useKeyboardOpen() && !wide;

  const [seed, setSeed] = useState(firstSeed);
  const drawAgain = useCallback(() => setSeed(newSeed()), []);
  const preview = usePreview(copy.source, seed);
  const refused = actions.refusal?.body === body ? actions.refusal.problems : [];
  const problems = refused.length > 0 ? refused : preview.problems;
  const [shownProblem, setShownProblem] = useState<Problem>();
  const showProblem = (problem: Problem) => {
    setTab('content');
    setShownProblem({ ...problem });
  };

  const previewPane = (
    <PreviewPane
      type={type}
      title={title}
      preview={preview}
      seed={seed}
      onNewDraw={drawAgain}
      startsWithSolution={isReview}
    />
  );
  const header = (
    <Header
      title={joinFacts(types[type], chapter?.draft.title)}
      fallback={treeHref(record.chapterId)}
      trailing={
        <>
          <StatusBadge status={record.status} isUnsaved={copy.isUnsaved} />
          {isCramped && <IconButton icon={KeyboardOff} label={t.hideKeyboard} onPress={() => Keyboard.dismiss()} />}
          <ItemMenu {...editing} asText={asText} onAsText={hasForm(type) ? setAsText : undefined} />
        </>
      }
    />
  );

  return (
    <Screen header={header} scroll={false} maxWidth={wide ? TWO_PANES_WIDTH : undefined}>
      <View style={layout.panes}>
        <View style={[layout.fill, styles.form]}>
          <View style={[wide && styles.tabs, isCramped && styles.hidden]}>
            <TabStrip
              label={t.parts}
              options={tabs.map((value) => ({ value, label: t.tabs[value] }))}
              value={tab}
              onChange={setTab}
            />
          </View>
          <OtherVersions record={record} copy={copy} onOffer={actions.settleOffer} />
          <ContentTab
            {...editing}
            isShown={tab === 'content'}
            asText={asText}
            problems={problems}
            shownProblem={shownProblem}
            onScroll={(scroll) => follow.current?.(scroll)}
          />
          {tab === 'settings' && <ItemSettings {...editing} />}
          {tab === 'preview' && previewPane}
          <View style={isCramped ? styles.hidden : styles.form}>
            <ProblemList problems={asText ? problems : refused} hasLines={asText} onShow={showProblem} />
            {isReview ? (
              <ReviewBar {...editing} />
            ) : (
              <SaveBar
                status={record.status}
                copy={copy}
                busy={actions.busy}
                onSave={actions.save}
                onPublish={actions.publish}
              />
            )}
          </View>
        </View>
        {wide && (
          <View>
            <FollowContext value={follow}>{previewPane}</FollowContext>
          </View>
        )}
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  form: { gap: space.sm },
  // The strip spreads into a screen's margins, which a pane does not have.
  tabs: { paddingHorizontal: space.lg },
  hidden: { display: 'none' },
});
