import { StyleSheet } from 'react-native';
import { space } from '../../../ui/theme';

export const TWO_PANES_WIDTH = 1280;

export const layout = StyleSheet.create({
  fill: { flex: 1, minWidth: 0 },
  panes: { flex: 1, flexDirection: 'row', gap: space.xl },
  stack: { gap: space.md },
  /** The content of a pane that scrolls. Its padding leaves room for a field's focus ring. */
  scrolled: { flexGrow: 1, gap: space.md, padding: 2, paddingBottom: space.lg },
  row: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
  wrap: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: space.sm },
  /** Fields that sit side by side when there is room, each in a `cell`. */
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: space.md },
  cell: { flexGrow: 1, flexBasis: 150, minWidth: 0 },
});
