import type { ChapterRecord, ItemList } from '@cahier/core/api/authoring';
import { ITEM_FILTERS, type ItemFilter } from '@cahier/core/authoring/limits';
import type { Grade } from '@cahier/core/content/grades';
import { toggled } from '@cahier/core/practice/reply';
import { QUERY_MAX_LENGTH } from '@cahier/core/search/search';
import SearchX from 'lucide-react-native/icons/search-x';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useDebounce } from 'use-debounce';
import { useStrings } from '../../../i18n/strings';
import { Chip } from '../../../ui/chip';
import { List } from '../../../ui/list';
import { EmptyState } from '../../../ui/states';
import { Text } from '../../../ui/text';
import { TextField } from '../../../ui/text-field';
import { NotReady } from '../../content/not-ready';
import { layout } from '../parts/layout';
import { useFetched } from '../server';
import { EntryRow } from './entry-row';
import { treeStrings } from './strings';

const TYPING_PAUSE_MS = 250;

interface Search {
  text: string;
  filters: ItemFilter[];
}

export const NO_SEARCH: Search = { text: '', filters: [] };

export function SearchControls({
  search: { text, filters },
  onChange,
}: {
  search: Search;
  onChange: (search: Search) => void;
}): ReactNode {
  const t = useStrings(treeStrings);
  return (
    <View>
      <TextField
        label={t.search}
        autoCapitalize="none"
        autoCorrect={false}
        maxLength={QUERY_MAX_LENGTH}
        value={text}
        onChangeText={(next) => onChange({ text: next, filters })}
      />
      <View style={layout.wrap}>
        {ITEM_FILTERS.map((filter) => {
          const selected = filters.includes(filter);
          return (
            <Chip
              key={filter}
              label={t.filters[filter]}
              tone={selected ? 'solid' : 'neutral'}
              selected={selected}
              onPress={() => onChange({ text, filters: toggled(filters, filter) })}
            />
          );
        })}
      </View>
    </View>
  );
}

export function SearchResults({
  grade,
  search,
  chapters,
}: {
  grade: Grade;
  search: Search;
  chapters: ChapterRecord[];
}): ReactNode {
  const t = useStrings(treeStrings);
  const [text] = useDebounce(search.text, TYPING_PAUSE_MS);
  const query = new URLSearchParams([
    ['grade', grade],
    ['q', text],
    ...search.filters.map((filter) => ['filter', filter]),
  ]);
  const found = useFetched<ItemList>(`/authoring/items?${query}`, { keepPrevious: true });
  if (found.status !== 'ready') return <NotReady {...found} />;

  const { items, total } = found.data;
  if (total === 0) return <EmptyState icon={SearchX} title={t.noMatch} message={t.noMatchBody} />;
  return (
    <>
      <Text role="status" variant="caption" color="soft">
        {t.found(items.length, total)}
      </Text>
      {chapters.map(({ draft: { id, title } }) => {
        const rows = items
          .filter(({ chapterId }) => chapterId === id)
          .map((entry) => <EntryRow key={entry.id} entry={entry} />);
        return (
          rows.length > 0 && (
            <List key={id} title={title}>
              {rows}
            </List>
          )
        );
      })}
    </>
  );
}
