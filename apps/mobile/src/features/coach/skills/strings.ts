import { FADING_DAYS, MASTERED_LEVEL } from '@cahier/core/coach/mastery';
import { countEn, countFr, defineStrings } from '../../../i18n/strings';

export const skillStrings = defineStrings({
  fr: {
    title: 'Tes compétences',
    rule: `Chaque jour, ton premier exercice nouveau sur une compétence lui fait gagner un niveau s’il est réussi du premier coup et sans aide, et en perdre un s’il est raté. Elle est maîtrisée au niveau\u00A0${MASTERED_LEVEL}, et perd un niveau tous les ${FADING_DAYS}\u00A0jours sans réussite.`,
    status: { unseen: 'Pas encore testée', weak: 'À travailler', learning: 'En progrès', mastered: 'Maîtrisée' },
    level: (level: number) => `Niveau ${level} sur ${MASTERED_LEVEL}`,
    mastered: (count: number, total: number) =>
      `${countFr(count, 'compétence maîtrisée', 'compétences maîtrisées')} sur ${total}`,
    premium: 'Premium',
    first: 'À travailler d’abord',
    mistakes: (count: number) => `${countFr(count, 'erreur')} à refaire`,
  },
  en: {
    title: 'Your skills',
    rule: `Each day, your first new exercise on a skill takes it up a level if you get it right first time with no help, and down one if you get it wrong. It is mastered at level\u00A0${MASTERED_LEVEL}, and drops a level for every ${FADING_DAYS}\u00A0days without a success.`,
    status: { unseen: 'Not tried yet', weak: 'Needs work', learning: 'Improving', mastered: 'Mastered' },
    level: (level) => `Level ${level} of ${MASTERED_LEVEL}`,
    mastered: (count, total) => `${count} of ${countEn(total, 'skill')} mastered`,
    premium: 'Premium',
    first: 'Work on this first',
    mistakes: (count) => `${countEn(count, 'mistake')} to redo`,
  },
});
