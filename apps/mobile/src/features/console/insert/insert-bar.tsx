import {
  BOX_SNIPPETS,
  DRILL_SNIPPETS,
  EXERCISE_SNIPPETS,
  FORMULA_SNIPPETS,
  type SnippetMenu,
  TEXT_SNIPPETS,
} from '@cahier/core/authoring/snippet-menus';
import type { Snippet } from '@cahier/core/authoring/snippets';
import type { ItemType } from '@cahier/core/content/source';
import { FIGURE_EXAMPLES } from '@cahier/richtext/figures/examples';
import ChartSpline from 'lucide-react-native/icons/chart-spline';
import ClipboardPaste from 'lucide-react-native/icons/clipboard-paste';
import Dices from 'lucide-react-native/icons/dices';
import ImagePlus from 'lucide-react-native/icons/image-plus';
import ListPlus from 'lucide-react-native/icons/list-plus';
import PanelTop from 'lucide-react-native/icons/panel-top';
import Sigma from 'lucide-react-native/icons/sigma';
import Type from 'lucide-react-native/icons/type';
import { type ReactNode, useState } from 'react';
import { ScrollView, View } from 'react-native';
import { useStrings } from '../../../i18n/strings';
import { keepsInputFocus } from '../../../platform/input-focus';
import { Chip } from '../../../ui/chip';
import type { IconShape } from '../../../ui/icon';
import { useWide } from '../../../ui/use-wide';
import { layout } from '../parts/layout';
import { ImageSheet } from './image-sheet';
import { LatexSheet } from './latex-sheet';
import { SnippetSheet } from './snippet-sheet';
import { insertStrings } from './strings';

interface Tool {
  name: keyof typeof insertStrings.fr.tools;
  icon: IconShape;
  menu?: SnippetMenu;
  /** Its snippets are drawn, not only named. */
  isDrawn?: boolean;
  onlyFor?: ItemType[];
}

const FIGURE_SNIPPETS: SnippetMenu = FIGURE_EXAMPLES.map(({ title, block }) => ({ title, text: block, kind: 'block' }));

const TOOLS: Tool[] = [
  { name: 'exercise', icon: ListPlus, menu: EXERCISE_SNIPPETS, onlyFor: ['exercise', 'drill'] },
  { name: 'drill', icon: Dices, menu: DRILL_SNIPPETS, onlyFor: ['drill'] },
  { name: 'formula', icon: Sigma, menu: FORMULA_SNIPPETS, isDrawn: true },
  { name: 'box', icon: PanelTop, menu: BOX_SNIPPETS, onlyFor: ['lesson', 'sheet', 'exercise'] },
  { name: 'figure', icon: ChartSpline, menu: FIGURE_SNIPPETS },
  { name: 'text', icon: Type, menu: TEXT_SNIPPETS },
  { name: 'image', icon: ImagePlus },
  { name: 'latex', icon: ClipboardPaste },
];

export function InsertBar({ type, onInsert }: { type: ItemType; onInsert: (snippet: Snippet) => void }): ReactNode {
  const t = useStrings(insertStrings);
  const wide = useWide();
  const [open, setOpen] = useState<Tool>();
  const sheet = {
    onClose: () => setOpen(undefined),
    onInsert: (snippet: Snippet) => {
      setOpen(undefined);
      onInsert(snippet);
    },
  };
  const chips = (
    <View role="toolbar" aria-label={t.insert} {...keepsInputFocus} style={wide ? layout.wrap : layout.row}>
      {TOOLS.filter(({ onlyFor }) => onlyFor?.includes(type) ?? true).map((tool) => (
        <Chip key={tool.name} icon={tool.icon} label={t.tools[tool.name]} onPress={() => setOpen(tool)} />
      ))}
    </View>
  );
  return (
    <View>
      {wide ? (
        chips
      ) : (
        <ScrollView horizontal keyboardShouldPersistTaps="always" showsHorizontalScrollIndicator={false}>
          {chips}
        </ScrollView>
      )}
      {open?.menu && <SnippetSheet title={t.tools[open.name]} menu={open.menu} isDrawn={open.isDrawn} {...sheet} />}
      {open?.name === 'image' && <ImageSheet {...sheet} />}
      {open?.name === 'latex' && <LatexSheet {...sheet} />}
    </View>
  );
}
