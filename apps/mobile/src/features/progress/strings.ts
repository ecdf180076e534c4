import type { Tally } from '@cahier/core/study/progress';
import { countEn, countFr, defineStrings } from '../../i18n/strings';

export const progressStrings = defineStrings({
  fr: {
    title: 'Progrès',
    empty: 'Commence un chapitre pour voir tes progrès.',
    streak: (days: number) => `${countFr(days, 'jour')} de suite`,
    noStreak: 'Relance ta série aujourd’hui',
    day: (name: string, active: boolean) => `${name}\u00A0: ${active ? 'travaillé' : 'pas travaillé'}`,
    byChapter: 'Par chapitre',
    moreChapters: 'Voir d’autres chapitres',
    notStarted: (count: number) => `Encore ${countFr(count, 'chapitre')} à découvrir cette année.`,
    lessons: ({ done, total }: Tally) => `Cours\u00A0${done}/${total}`,
    exercises: ({ done, total }: Tally) => `Exercices\u00A0${done}/${total}`,
    quiz: (score: number, total: number) => `Quiz\u00A0${score}/${total}`,
    quizToDo: 'Quiz\u00A0à\u00A0faire',
    cards: (count: number) => countFr(count, 'carte\u00A0sue', 'cartes\u00A0sues'),
  },
  en: {
    title: 'Progress',
    empty: 'Start a chapter to see your progress.',
    streak: (days) => `${days}-day streak`,
    noStreak: 'Start a new streak today',
    day: (name, active) => `${name}: ${active ? 'studied' : 'not studied'}`,
    byChapter: 'By chapter',
    moreChapters: 'Show more chapters',
    notStarted: (count) => `${countEn(count, 'chapter')} still to start this year.`,
    lessons: ({ done, total }) => `Lessons\u00A0${done}/${total}`,
    exercises: ({ done, total }) => `Exercises\u00A0${done}/${total}`,
    quiz: (score, total) => `Quiz\u00A0${score}/${total}`,
    quizToDo: 'Quiz not taken',
    cards: (count) => `${countEn(count, 'flashcard')} mastered`,
  },
});
