import { countEn, countFr, defineStrings } from '../../i18n/strings';

export const reminderStrings = defineStrings({
  fr: {
    title: 'Rappels',
    toggle: 'Me rappeler de réviser',
    thisDevice: 'Sur cet appareil',
    time: 'Heure',
    days: 'Jours',
    oneDayAtLeast: 'Garde au moins un jour, ou coupe les rappels.',
    denied: 'Les notifications sont bloquées',
    openSettings: 'Ouvrir les réglages du téléphone',
    unavailable: 'Un navigateur ne peut pas programmer de rappels. Active-les dans l’application pour téléphone.',
    failed: 'Les rappels n’ont pas pu être programmés.',
    cardsDue: (count: number) => `${countFr(count, 'carte')} à revoir aujourd’hui`,
    nothingDue: 'C’est l’heure d’une petite révision',
  },
  en: {
    title: 'Reminders',
    toggle: 'Remind me to review',
    thisDevice: 'On this device',
    time: 'Time',
    days: 'Days',
    oneDayAtLeast: 'Keep at least one day, or turn reminders off.',
    denied: 'Notifications are blocked',
    openSettings: 'Open the system settings',
    unavailable: 'A browser cannot schedule reminders. Turn them on in the phone app.',
    failed: 'Reminders could not be scheduled.',
    cardsDue: (count) => `${countEn(count, 'flashcard')} due today`,
    nothingDue: 'Time for a quick review',
  },
});
