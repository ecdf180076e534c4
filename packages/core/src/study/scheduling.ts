import { addDays, type Day, daysBetween } from './days.ts';

/** From worst to best. */
export const RATINGS = ['again', 'hard', 'good', 'easy'] as const;
export type Rating = (typeof RATINGS)[number];

interface Schedule {
  /** In hundredths, so that 2.5 is 250 and no rounding error builds up. */
  ease: number;
  intervalDays: number;
  reps: number;
}

/** The ratings are the truth. Every other field is replayed from them. */
export interface CardState extends Schedule {
  cardId: string;
  /** The worst rating of each day. */
  ratings: Record<Day, Rating>;
  dueDate: Day;
  mastered: boolean;
}

const NEW_CARD: Schedule = { ease: 250, intervalDays: 0, reps: 0 };
const FIRST_INTERVALS_DAYS = [1, 3];
const MASTERED_FROM_DAYS = 21;
const MIN_EASE = 130;
const MAX_EASE = 300;

function nextSchedule({ ease, intervalDays, reps }: Schedule, rating: Rating): Schedule {
  const base = Math.max(1, intervalDays);
  const good = FIRST_INTERVALS_DAYS[reps] ?? Math.round((base * ease) / 100);
  const easeAfter = (step: number) => Math.min(MAX_EASE, Math.max(MIN_EASE, ease + step));
  switch (rating) {
    case 'again':
      return { intervalDays: 1, ease: easeAfter(-20), reps: 0 };
    case 'hard':
      return { intervalDays: Math.round((base * 12) / 10), ease: easeAfter(-15), reps };
    case 'good':
      return { intervalDays: good, ease, reps: reps + 1 };
    case 'easy':
      return {
        intervalDays: Math.max(good + 1, Math.round((base * ease * 13) / 1000)),
        ease: easeAfter(15),
        // Past the first intervals, or the next Good would shorten this one.
        reps: Math.max(FIRST_INTERVALS_DAYS.length, reps + 1),
      };
  }
}

/** `ratings` holds at least one day. Before the due day, only Again has an effect: cramming earns nothing. */
export function replayCard(cardId: string, ratings: Record<Day, Rating>): CardState {
  const history = Object.entries(ratings).sort(([a], [b]) => (a < b ? -1 : 1));
  let schedule = NEW_CARD;
  let dueDate = '';
  for (const [day, rating] of history) {
    if (day < dueDate && rating !== 'again') continue;
    schedule = nextSchedule(schedule, rating);
    dueDate = addDays(day, schedule.intervalDays);
  }
  return { cardId, ratings, ...schedule, dueDate, mastered: schedule.intervalDays >= MASTERED_FROM_DAYS };
}

export function worstByDay(history: [Day, Rating][]): Record<Day, Rating> {
  const worst: Record<Day, Rating> = {};
  for (const [day, rating] of history) {
    const other = worst[day];
    if (!other || RATINGS.indexOf(rating) < RATINGS.indexOf(other)) worst[day] = rating;
  }
  return worst;
}

/** In how many days the card would come back after each rating. A new card has no state. */
export function previewIntervals(card: CardState | undefined, today: Day): Record<Rating, number> {
  const after = (rating: Rating) => {
    const ratings = worstByDay([...Object.entries(card?.ratings ?? {}), [today, rating]]);
    return daysBetween(today, replayCard('', ratings).dueDate);
  };
  return { again: after('again'), hard: after('hard'), good: after('good'), easy: after('easy') };
}
