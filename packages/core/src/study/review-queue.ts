import { canOpen, type Tier } from '../content/access.ts';
import type { CatalogueChapter } from '../content/catalogue.ts';
import { compareDays, type Day } from './days.ts';
import { startedChapters } from './progress.ts';
import type { Records } from './records.ts';
import type { Rating } from './scheduling.ts';
import { settingOf } from './settings.ts';

const NEW_CARDS_A_DAY = 10;

export interface QueuedCard {
  cardId: string;
  chapterId: string;
  /** It was rated Again earlier in this sitting. */
  isSecondLook?: boolean;
}

/** Every card of these chapters that the student may open, in order. */
export function accessibleCards(chapters: readonly CatalogueChapter[], tier: Tier): QueuedCard[] {
  const cards: QueuedCard[] = [];
  for (const { id: chapterId, items } of chapters) {
    for (const item of items)
      if (item.type === 'card' && canOpen(item, tier)) cards.push({ cardId: item.id, chapterId });
  }
  return cards;
}

/** Longest overdue first. */
function dueAmong(cards: QueuedCard[], records: Records, day: Day): QueuedCard[] {
  const due: { card: QueuedCard; dueDate: Day }[] = [];
  for (const card of cards) {
    const dueDate = records.cards[card.cardId]?.dueDate;
    if (dueDate && dueDate <= day) due.push({ card, dueDate });
  }
  return due.sort((a, b) => compareDays(a.dueDate, b.dueDate)).map(({ card }) => card);
}

function unseenAmong(cards: QueuedCard[], records: Records): QueuedCard[] {
  return cards.filter(({ cardId }) => !(cardId in records.cards));
}

function countIntroducedOn(day: Day, records: Records): number {
  return Object.values(records.cards).filter(
    ({ ratings }) => day in ratings && Object.keys(ratings).every((rated) => rated >= day),
  ).length;
}

/**
 * The cards of a day: those due, from any grade, then what is left of the day's new cards, from started chapters.
 * Its length is the one count that Home, Review and reminders show.
 */
export function reviewQueue(
  chapters: readonly CatalogueChapter[],
  records: Records,
  tier: Tier,
  day: Day,
): QueuedCard[] {
  const due = dueAmong(accessibleCards(chapters, tier), records, day);
  const allowance = NEW_CARDS_A_DAY - countIntroducedOn(day, records);
  if (allowance <= 0) return due;
  const grade = settingOf(records, 'grade');
  const ownGradeFirst = startedChapters(chapters, records).sort(
    (a, b) => Number(b.grade === grade) - Number(a.grade === grade),
  );
  return [...due, ...unseenAmong(accessibleCards(ownGradeFirst, tier), records).slice(0, allowance)];
}

/** A chapter's own tab is not rationed: it offers its due cards, then all its unseen ones. */
export function chapterQueue(chapter: CatalogueChapter, records: Records, tier: Tier, day: Day): QueuedCard[] {
  const cards = accessibleCards([chapter], tier);
  return [...dueAmong(cards, records, day), ...unseenAmong(cards, records)];
}

/** What is left of a sitting once its first card is rated. A card rated Again comes back once, at the end. */
export function afterRating([card, ...rest]: readonly QueuedCard[], rating: Rating): QueuedCard[] {
  return card && rating === 'again' && !card.isSecondLook ? [...rest, { ...card, isSecondLook: true }] : rest;
}
