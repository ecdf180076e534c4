import type { SearchHit } from '@cahier/core/api/catalogue';
import { canOpen } from '@cahier/core/content/access';
import type { CatalogueChapter } from '@cahier/core/content/catalogue';
import { type Grade, GRADE_NAMES, GRADES } from '@cahier/core/content/grades';
import { router } from 'expo-router';
import Library from 'lucide-react-native/icons/library';
import Lock from 'lucide-react-native/icons/lock';
import SearchX from 'lucide-react-native/icons/search-x';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ReactNode } from 'react';
import { useCatalogue } from '../../data/catalogue/use-catalogue';
import { useTier } from '../../data/entitlement/use-tier';
import { joinFacts } from '../../i18n/format';
import { useStrings } from '../../i18n/strings';
import { List, Row } from '../../ui/list';
import { Notice } from '../../ui/notice';
import { EmptyState, LoadingState } from '../../ui/states';
import { ITEM_ICONS } from '../content/item-icons';
import { chapterHref } from '../content/links';
import { NotReady } from '../content/not-ready';
import { contentStrings } from '../content/strings';
import { useOpenItem } from '../content/use-open-item';
import { searchStrings } from './strings';
import { useSearch } from './use-search';

/** The student's own grade comes first, but last year's lessons are often what they need. */
export function SearchResults({ query, grade }: { query: string; grade: Grade }): ReactNode {
  const t = useStrings(searchStrings);
  const catalogue = useCatalogue();
  const { hits, deviceOnly } = useSearch(query);
  if (catalogue.status !== 'ready') return <NotReady {...catalogue} />;
  if (!hits) return <LoadingState />;

  const results = hits.flatMap((hit) => {
    const chapter = catalogue.data.chapters.find(({ id }) => id === hit.chapterId);
    return chapter ? [{ hit, chapter }] : [];
  });
  const groups = [...new Set([grade, ...GRADES])]
    .map((name) => ({ name, rows: results.filter(({ chapter }) => chapter.grade === name) }))
    .filter(({ rows }) => rows.length > 0);
  return (
    <>
      {deviceOnly && <Notice icon={WifiOff} tone="warning" title={t.deviceOnly} />}
      {groups.length === 0 && <EmptyState icon={SearchX} title={t.nothing} message={t.nothingBody} />}
      {groups.map(({ name, rows }) => (
        <List key={name} title={GRADE_NAMES[name]}>
          {rows.map((row) => (
            <HitRow key={row.hit.id} {...row} />
          ))}
        </List>
      ))}
    </>
  );
}

function HitRow({ hit, chapter }: { hit: SearchHit; chapter: CatalogueChapter }): ReactNode {
  const t = useStrings(searchStrings);
  const { types, premium } = useStrings(contentStrings);
  const tier = useTier();
  const openItem = useOpenItem();
  if (hit.type === 'chapter') {
    return (
      <Row icon={Library} overline={t.chapter} title={hit.title} onPress={() => router.push(chapterHref(chapter.id))} />
    );
  }

  const item = chapter.items.find(({ id }) => id === hit.id);
  if (!item) return null;
  const locked = !canOpen(item, tier);
  return (
    <Row
      icon={locked ? Lock : ITEM_ICONS[item.type]}
      iconColor={locked ? 'soft' : 'ink'}
      overline={joinFacts(item.title && types[item.type], chapter.title)}
      title={item.title || types[item.type]}
      subtitle={locked ? premium : hit.excerpt}
      subtitleLines={2}
      onPress={() => openItem(item, chapter.id)}
    />
  );
}
