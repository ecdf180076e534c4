import { defineStrings } from '../../i18n/strings';

export const settingsStrings = defineStrings({
  fr: {
    title: 'Réglages',
    study: 'Mes révisions',
    grade: 'Classe',
    display: 'Affichage',
    language: 'Langue',
    theme: 'Thème',
    choices: { system: 'Auto', fr: 'Français', en: 'English', light: 'Clair', dark: 'Sombre' },
    app: 'L’application',
    about: 'À propos',
  },
  en: {
    title: 'Settings',
    study: 'My studies',
    grade: 'Grade',
    display: 'Display',
    language: 'Language',
    theme: 'Theme',
    choices: { system: 'Auto', fr: 'Français', en: 'English', light: 'Light', dark: 'Dark' },
    app: 'The app',
    about: 'About',
  },
});
