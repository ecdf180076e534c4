import { defineStrings } from '../../i18n/strings';

export const readerStrings = defineStrings({
  fr: {
    position: 'Position dans la page',
    contents: 'Sommaire',
    markRead: 'Marquer comme lu',
    next: (title: string) => `Suite\u00A0: ${title}`,
    finish: 'Terminer',
  },
  en: {
    position: 'Position in the page',
    contents: 'Contents',
    markRead: 'Mark as read',
    next: (title) => `Next: ${title}`,
    finish: 'Finish',
  },
});
