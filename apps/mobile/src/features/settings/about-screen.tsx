import Constants from 'expo-constants';
import type { ReactNode } from 'react';
import { defineStrings, useStrings } from '../../i18n/strings';
import { Brand } from '../../ui/brand';
import { Header } from '../../ui/header';
import { Screen } from '../../ui/screen';
import { Text } from '../../ui/text';
import { Topics } from '../../ui/topics';
import { settingsStrings } from './strings';

const topics = defineStrings({
  fr: [
    {
      title: 'Qui a écrit le cours\u00A0?',
      text: 'Le cours fourni avec l’application a été écrit par un modèle d’intelligence artificielle d’après les programmes officiels, puis vérifié par des contrôles automatiques. Il attend la relecture d’un professeur et peut contenir des erreurs\u00A0: en cas de doute, fie-toi à ton cours de classe.',
    },
    {
      title: 'Les vidéos',
      text: 'Elles appartiennent à leurs auteurs et sont lues depuis YouTube. Rien n’est chargé depuis YouTube tant que tu ne lances pas une vidéo.',
    },
    {
      title: 'Merci à',
      text: 'MathJax pour les formules (licence Apache 2.0), Figtree pour la police (licence SIL OFL 1.1) et Lucide pour les icônes (licence ISC).',
    },
  ],
  en: [
    {
      title: 'Who wrote the course?',
      text: 'The course that comes with the app was written by an AI model from the official curriculum, then machine-checked. It is awaiting a teacher’s review and may hold mistakes: when in doubt, trust your class notes.',
    },
    {
      title: 'Videos',
      text: 'They belong to their authors and play from YouTube. Nothing is loaded from YouTube until you start a video.',
    },
    {
      title: 'Thanks to',
      text: 'MathJax for the formulas (Apache 2.0 licence), Figtree for the typeface (SIL OFL 1.1) and Lucide for the icons (ISC licence).',
    },
  ],
});

export function AboutScreen(): ReactNode {
  const t = useStrings(settingsStrings);
  return (
    <Screen header={<Header title={t.about} fallback="/settings" />}>
      <Brand />
      <Topics topics={useStrings(topics)} />
      <Text variant="caption" color="soft" align="center">
        Version {Constants.expoConfig?.version}
      </Text>
    </Screen>
  );
}
