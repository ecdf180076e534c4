import { defineStrings } from '../../i18n/strings';

export const searchStrings = defineStrings({
  fr: {
    title: 'Recherche',
    prompt: 'Chercher une notion, une formule',
    placeholder: 'Une notion, une formule',
    clear: 'Effacer',
    suggestions: 'Par exemple',
    chapter: 'Chapitre',
    nothing: 'Aucun résultat',
    nothingBody: 'Essaie avec un seul mot, ou seulement son début.',
    deviceOnly: 'Sans réponse du serveur, la recherche porte sur les titres et sur les chapitres de cet appareil.',
  },
  en: {
    title: 'Search',
    prompt: 'Search for a topic or a formula',
    placeholder: 'A topic or a formula',
    clear: 'Clear',
    suggestions: 'For example',
    chapter: 'Chapter',
    nothing: 'No results',
    nothingBody: 'Try a single French word, or just its beginning.',
    deviceOnly: 'With no reply from the server, search covers titles and the chapters on this device.',
  },
});
