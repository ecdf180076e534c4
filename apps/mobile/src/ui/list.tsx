import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { Children, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Card } from './card';
import { Icon, type IconShape } from './icon';
import { Text } from './text';
import { type ColorName, space, useTheme } from './theme';
import type { Tone } from './tones';
import { Touchable } from './touchable';
import { useLargeText } from './use-large-text';
import { useRenderLimit } from './use-render-limit';

/** About one screen. */
const INITIAL_ROW_COUNT = 10;

export function Section({ title, children }: { title?: string; children: ReactNode }): ReactNode {
  return (
    <View style={styles.section}>
      {title ? (
        <Text role="heading" aria-level={2} variant="strong" color="soft" style={styles.heading}>
          {title}
        </Text>
      ) : null}
      {children}
    </View>
  );
}

/** Rows that share one card. */
export function List({ title, tone, children }: { title?: string; tone?: Tone; children: ReactNode }): ReactNode {
  const rows = Children.toArray(children).slice(0, useRenderLimit(INITIAL_ROW_COUNT));
  return (
    <Section title={title}>
      <Card tone={tone} style={styles.list}>
        <View style={styles.rows}>{rows}</View>
      </Card>
    </Section>
  );
}

/** Any content, set in a list like a row. */
export function Cell({ children }: { children: ReactNode }): ReactNode {
  return (
    <View style={styles.cell}>
      <Divider />
      {children}
    </View>
  );
}

interface RowProps {
  title: string;
  /** A small line above the title. */
  overline?: string;
  subtitle?: string;
  /** Truncates a long subtitle, except with large text. */
  subtitleLines?: number;
  /** Goes under the subtitle. */
  detail?: ReactNode;
  icon?: IconShape;
  iconColor?: ColorName;
  titleColor?: ColorName;
  /** Takes the icon's place. */
  leading?: ReactNode;
  /** Takes the chevron's place; `null` leaves it empty. */
  trailing?: ReactNode;
  /** Makes the row one choice of several. */
  checked?: boolean;
  /** Several of the choices can be checked at once. */
  multiple?: boolean;
  onPress?: () => void;
}

export function Row(props: RowProps): ReactNode {
  const { title, overline, subtitle, icon, iconColor = 'ink', titleColor, leading, trailing, checked, onPress } = props;
  const { colors } = useTheme();
  const isLargeText = useLargeText();
  const rowStyle = [styles.row, isLargeText && styles.largeTextRow];
  const choiceRole = props.multiple ? 'checkbox' : 'radio';
  const content = (
    <>
      <Divider />
      {leading ?? (icon && <Icon icon={icon} color={iconColor} />)}
      <View style={[styles.texts, isLargeText && styles.largeTexts]}>
        <Caption text={overline} />
        <Text variant="strong" color={titleColor}>
          {title}
        </Text>
        <Caption text={subtitle} lines={isLargeText ? undefined : props.subtitleLines} />
        {props.detail}
      </View>
      {trailing === undefined && onPress ? <Icon icon={ChevronRight} size={18} color="soft" /> : trailing}
    </>
  );
  if (!onPress) return <View style={rowStyle}>{content}</View>;
  return (
    <Touchable
      role={checked === undefined ? 'button' : choiceRole}
      aria-checked={checked}
      onPress={() => onPress()}
      style={rowStyle}
      activeStyle={{ backgroundColor: colors.well }}
    >
      {content}
    </Touchable>
  );
}

function Caption({ text, lines }: { text?: string; lines?: number }): ReactNode {
  return text ? (
    <Text variant="caption" color="soft" numberOfLines={lines}>
      {text}
    </Text>
  ) : null;
}

function Divider(): ReactNode {
  const { colors } = useTheme();
  return <View style={[styles.divider, { backgroundColor: colors.line }]} />;
}

const styles = StyleSheet.create({
  section: { gap: space.sm },
  heading: { fontSize: 15, marginTop: space.xs },
  list: { padding: 0, overflow: 'hidden' },
  // Every row draws a line above itself; the first one's is pulled out of the card and clipped.
  rows: { marginTop: -1 },
  divider: { position: 'absolute', top: 0, left: space.lg, right: space.lg, height: 1 },
  cell: { paddingHorizontal: space.lg, paddingVertical: space.md, gap: space.sm },
  row: {
    minHeight: 56,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    paddingHorizontal: space.lg,
    paddingVertical: space.md,
    outlineOffset: -3,
  },
  texts: { flex: 1, gap: 1 },
  largeTextRow: { flexWrap: 'wrap', alignContent: 'center', gap: space.sm, paddingHorizontal: space.md },
  largeTexts: { minWidth: '55%' },
});
