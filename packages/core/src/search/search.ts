import type { SearchHit } from '../api/catalogue.ts';
import type { SearchEntry } from './index-chapter.ts';
import { searchForm, tidy } from './search-form.ts';

export const QUERY_MAX_LENGTH = 100;

const MAX_HITS = 40;
const EXCERPT = { before: 40, length: 140 };
const SMALL_WORDS = new Set('a au aux d de des du en et l la le les un une'.split(' '));
/** What students call a notion, and the words that the course uses. Both are in search form. */
const ABBREVIATIONS = new Map([
  ['tvi', ['valeurs', 'intermediaires']],
  ['ipp', ['par', 'parties']],
  ['equadiff', ['equation', 'differentielle']],
]);

const POINTS = { inTitle: 20, inText: 2, inChapterTitle: 3 };
/** Someone who searches usually wants the course before the practice. */
const TYPE_POINTS: Record<SearchEntry['type'], number> = {
  chapter: 8,
  lesson: 6,
  sheet: 5,
  video: 2,
  exercise: 2,
  drill: 2,
  card: 1,
  question: 0,
};

/** The entries in which each word of the query starts a word, whatever its accents, case or plural. Best first. */
export function search(entries: SearchEntry[], query: string): SearchHit[] {
  const terms = termsOf(query);
  return entries
    .map((entry) => ({ entry, points: pointsOf(entry, terms) }))
    .filter(({ points }) => points > 0)
    .sort((a, b) => b.points - a.points)
    .slice(0, MAX_HITS)
    .map(({ entry }) => {
      const { chapterId, id, type, title } = entry;
      return { chapterId, id, type, title, excerpt: excerptOf(entry, terms) };
    });
}

function termsOf(query: string): string[] {
  const words = searchForm(tidy(query.slice(0, QUERY_MAX_LENGTH)))
    .split(' ')
    .filter(Boolean)
    .flatMap((word) => ABBREVIATIONS.get(word) ?? word);
  const telling = words.filter((word) => !SMALL_WORDS.has(word));
  const singular = (word: string): string => (word.length > 4 ? word.replace(/[sx]$/, '') : word);
  return (telling.length > 0 ? telling : words).map((word) => ` ${singular(word)}`);
}

/** The chapter's title may supply some of the words, as in "logarithme limites", but not all of them. */
function pointsOf({ type, forms }: SearchEntry, terms: string[]): number {
  let own = 0;
  let fromChapter = 0;
  for (const term of terms) {
    const inTitle = forms.title.includes(term) ? POINTS.inTitle : 0;
    const inText = forms.text.includes(term) ? POINTS.inText : 0;
    const inChapterTitle = forms.chapter.includes(term) ? POINTS.inChapterTitle : 0;
    if (inTitle + inText + inChapterTitle === 0) return 0;
    own += inTitle + inText;
    fromChapter += inChapterTitle;
  }
  return own === 0 ? 0 : own + fromChapter + TYPE_POINTS[type];
}

function excerptOf({ text, forms }: SearchEntry, terms: string[]): string {
  const place = [terms.join(''), ...terms].map((term) => forms.text.indexOf(term)).find((index) => index >= 0) ?? 0;
  const start = text.lastIndexOf(' ', place - EXCERPT.before) + 1;
  const end = text.indexOf(' ', start + EXCERPT.length);
  return `${start > 0 ? '…' : ''}${end < 0 ? text.slice(start) : `${text.slice(start, end)}…`}`;
}
