import { defineStrings } from '../../i18n/strings';

export const videoStrings = defineStrings({
  fr: {
    play: 'Lancer la vidéo',
    channel: (name: string) => `Une vidéo de ${name}`,
    privacy: 'La vidéo vient de YouTube',
    privacyBody:
      'En la lançant, tu acceptes que YouTube reçoive ton adresse IP et dépose ses traceurs. Rien n’est chargé avant.',
    offline: 'Les vidéos demandent une connexion.',
    offlineBody: 'Le reste du chapitre fonctionne hors ligne, une fois ouvert ou téléchargé.',
    failed: 'La vidéo ne se lance pas. Essaie de l’ouvrir dans YouTube.',
    openOutside: 'Ouvrir dans YouTube',
    more: 'Dans ce chapitre',
  },
  en: {
    play: 'Play the video',
    channel: (name) => `A video by ${name}`,
    privacy: 'This video comes from YouTube',
    privacyBody:
      'By playing it, you agree that YouTube receives your IP address and sets its trackers. Nothing is loaded until then.',
    offline: 'Videos need a connection.',
    offlineBody: 'The rest of the chapter works offline, once opened or downloaded.',
    failed: 'The video won’t play. Try opening it in YouTube.',
    openOutside: 'Open in YouTube',
    more: 'In this chapter',
  },
});
