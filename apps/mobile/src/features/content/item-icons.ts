import type { ItemType } from '@cahier/core/content/source';
import BookOpen from 'lucide-react-native/icons/book-open';
import CirclePlay from 'lucide-react-native/icons/circle-play';
import FileText from 'lucide-react-native/icons/file-text';
import Layers from 'lucide-react-native/icons/layers';
import ListChecks from 'lucide-react-native/icons/list-checks';
import PencilLine from 'lucide-react-native/icons/pencil-line';
import Shuffle from 'lucide-react-native/icons/shuffle';
import type { IconShape } from '../../ui/icon';

export const ITEM_ICONS: Record<ItemType, IconShape> = {
  lesson: BookOpen,
  sheet: FileText,
  exercise: PencilLine,
  drill: Shuffle,
  question: ListChecks,
  card: Layers,
  video: CirclePlay,
};
