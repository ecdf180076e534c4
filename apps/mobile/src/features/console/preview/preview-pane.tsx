import type { ItemType } from '@cahier/core/content/source';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Dices from 'lucide-react-native/icons/dices';
import { memo, type ReactNode, useState } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { SafeAreaInsetsContext } from 'react-native-safe-area-context';
import { useStrings } from '../../../i18n/strings';
import { Chip } from '../../../ui/chip';
import { PaneWidthContext } from '../../../ui/rich-text/look';
import { SegmentedControl } from '../../../ui/segmented-control';
import { EmptyState, ErrorState, LoadingState } from '../../../ui/states';
import { radius, space, useTheme } from '../../../ui/theme';
import { layout } from '../parts/layout';
import { ItemPreview } from './item-preview';
import { previewStrings } from './strings';
import type { Preview } from './use-preview';

const PHONE_WIDTH = 390;
const NO_INSETS = { top: 0, right: 0, bottom: 0, left: 0 };
const MODES = ['student', 'solution'] as const;

interface Props {
  type: ItemType;
  title: string;
  preview: Preview;
  seed: number;
  onNewDraw: () => void;
  startsWithSolution: boolean;
}

/** The item on a phone, drawn by the students' own screens. Nothing done in it is recorded. */
export const PreviewPane = memo(function PreviewPane({
  type,
  title,
  preview: { body, compiler },
  seed,
  onNewDraw,
  startsWithSolution,
}: Props): ReactNode {
  const t = useStrings(previewStrings);
  const { colors } = useTheme();
  const width = Math.min(PHONE_WIDTH, useWindowDimensions().width - 2 * space.lg);
  const [mode, setMode] = useState<(typeof MODES)[number]>(
    startsWithSolution || type === 'card' ? 'solution' : 'student',
  );
  const [round, setRound] = useState(0);
  const hasSolution = type !== 'lesson' && type !== 'sheet' && type !== 'video';
  const absences = {
    loading: <LoadingState />,
    error: <ErrorState onRetry={compiler.retry} />,
    ready: <EmptyState icon={CircleAlert} tone="warning" title={t.noPreview} />,
  };

  return (
    <View role="region" aria-label={t.title} style={[styles.pane, { width }]}>
      {hasSolution && (
        <View style={layout.wrap}>
          <View style={layout.cell}>
            <SegmentedControl
              label={t.title}
              options={MODES.map((value) => ({ value, label: t.modes[value] }))}
              value={mode}
              onChange={setMode}
            />
          </View>
          {type === 'drill' && <Chip icon={Dices} label={t.newDraw} onPress={onNewDraw} />}
        </View>
      )}
      <View style={[styles.phone, { borderColor: colors.outline }]}>
        <PaneWidthContext value={width}>
          <SafeAreaInsetsContext value={NO_INSETS}>
            {body ? (
              // These screens are made for checked content. A draft that trips one must not take the editor with it.
              <ErrorBoundary resetKeys={[body]} fallback={absences.ready}>
                <ItemPreview
                  key={`${mode}/${seed}/${round}`}
                  body={body}
                  title={title}
                  showsSolution={mode === 'solution'}
                  onRestart={() => setRound(round + 1)}
                />
              </ErrorBoundary>
            ) : (
              absences[compiler.status]
            )}
          </SafeAreaInsetsContext>
        </PaneWidthContext>
      </View>
    </View>
  );
});

const styles = StyleSheet.create({
  pane: { flex: 1, alignSelf: 'center', gap: space.sm },
  phone: { flex: 1, borderWidth: 1, borderRadius: radius.xl, overflow: 'hidden' },
});
