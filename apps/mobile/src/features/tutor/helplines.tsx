import HeartHandshake from 'lucide-react-native/icons/heart-handshake';
import Phone from 'lucide-react-native/icons/phone';
import { type ReactNode, useState } from 'react';
import { Linking } from 'react-native';
import { defineStrings, useStrings } from '../../i18n/strings';
import { liveRegionProps } from '../../ui/announcements';
import { List, Row } from '../../ui/list';
import { Sheet } from '../../ui/sheet';
import { Text } from '../../ui/text';
import { TextLink } from '../../ui/text-link';
import { useAnnouncement } from '../../ui/use-announcement';

const NUMBERS = ['3114', '3018', '119', '112'] as const;

const strings = defineStrings({
  fr: {
    title: 'Besoin de parler à quelqu’un\u00A0?',
    urgent: 'Tu peux en parler maintenant',
    inShort: '3114 (détresse), 3018 (harcèlement), 119 (danger). C’est gratuit.',
    intro:
      'Ces appels sont gratuits, et c’est une personne qui répond. Tu peux aussi en parler à un adulte de confiance.',
    lines: {
      3114: 'Détresse, idées suicidaires. Jour et nuit.',
      3018: 'Harcèlement, violences en ligne. De 9\u00A0h à 23\u00A0h.',
      119: 'Enfant ou ado en danger. Jour et nuit.',
      112: 'Danger immédiat. Par SMS\u00A0: 114.',
    },
    cannotCall: 'Cet appareil ne peut pas appeler. Compose le numéro sur un téléphone.',
  },
  en: {
    title: 'Need to talk to someone?',
    urgent: 'You can talk about it now',
    inShort: '3114 (distress), 3018 (bullying), 119 (danger). They are free.',
    intro: 'These calls are free in France, and a person answers. You can also talk to an adult you trust.',
    lines: {
      3114: 'Distress, suicidal thoughts. Day and night.',
      3018: 'Bullying, online violence. 9 am to 11 pm.',
      119: 'A child or teenager in danger. Day and night.',
      112: 'Immediate danger. By text: 114.',
    },
    cannotCall: 'This device cannot make calls. Dial the number on a phone.',
  },
});

/** Fixed text, so it needs no connection, account, consent or quota. */
export function Helplines({ isUrgent }: { isUrgent: boolean }): ReactNode {
  const t = useStrings(strings);
  const [open, setOpen] = useState(false);
  const [cannotCall, setCannotCall] = useState(false);
  useAnnouncement(cannotCall ? t.cannotCall : undefined);
  const call = (number: string) => void Linking.openURL(`tel:${number}`).catch(() => setCannotCall(true));
  return (
    <>
      {isUrgent ? (
        <List tone="ink">
          <Row icon={HeartHandshake} title={t.urgent} subtitle={t.inShort} onPress={() => setOpen(true)} />
        </List>
      ) : (
        <TextLink label={t.title} onPress={() => setOpen(true)} />
      )}
      <Sheet visible={open} title={t.title} onClose={() => setOpen(false)}>
        <Text {...liveRegionProps}>{cannotCall ? t.cannotCall : t.intro}</Text>
        <List>
          {NUMBERS.map((number) => (
            <Row key={number} icon={Phone} title={number} subtitle={t.lines[number]} onPress={() => call(number)} />
          ))}
        </List>
      </Sheet>
    </>
  );
}
