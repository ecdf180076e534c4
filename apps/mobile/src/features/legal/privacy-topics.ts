import { defineStrings } from '../../i18n/strings';
import type { Topic } from '../../ui/topics';

// Each sentence is a promise about what the code does. Change them together.
export const privacyTopics = defineStrings<Topic[]>({
  fr: [
    {
      title: 'En bref',
      text: 'Pas de publicité, pas de traceur, pas de mesure d’audience, rien n’est vendu. Nous ne te demandons ni ton nom ni ton lycée.',
    },
    {
      title: 'Sans compte',
      text: 'Ta progression reste sur ton appareil. Notre serveur t’envoie les chapitres et répond à tes recherches, sans les garder.',
    },
    {
      title: 'Gardé jusqu’à la suppression de ton compte',
      text: [
        'Pour te connecter\u00A0: ton adresse e-mail, la date de ton inscription et une empreinte de ton mot de passe, jamais le mot de passe lui-même.',
        'Pour retrouver ton travail partout\u00A0: ta classe, tes réglages, ta progression, tes cartes, tes réponses aux quiz, tes résultats, tes jours de travail, tes contrôles prévus et l’horaire de tes rappels.',
        'Si tu t’abonnes\u00A0: la formule, ses dates et sa référence chez Apple ou Google, qui ne reçoivent de nous qu’un identifiant tiré au hasard. Nous ne voyons jamais ton moyen de paiement.',
      ],
    },
    {
      title: 'L’aide de l’IA\u00A0: 90\u00A0jours',
      text: [
        'Elle ne fonctionne qu’à partir de 15\u00A0ans et avec ton accord, que tu peux retirer dans les réglages. Cet accord et ta tranche d’âge sont gardés avec ton compte.',
        'Ta question, l’exercice, ton calcul et vos échanges précédents sur cet exercice partent chez le fournisseur nommé avant ta première question, sans ton adresse ni l’identifiant de ton compte. N’y écris rien de personnel.',
        'Nous effaçons questions et réponses au bout de 90\u00A0jours. Le fournisseur applique ses propres durées.',
      ],
    },
    {
      title: 'Pour la sécurité',
      text: [
        'Un code reçu par e-mail vaut 15\u00A0minutes. Il passe, avec ton adresse, par notre service d’envoi d’e-mails.',
        'Pour limiter les abus, nous comptons les essais par adresse e-mail et par adresse IP pendant un jour environ, sous forme d’empreintes. Les journaux de l’application ne contiennent ni l’une ni l’autre.',
        'Une session expire après 180\u00A0jours sans usage. Si tu supprimes ton compte, son empreinte reste jusque-là, sans lien avec toi, pour dire à tes autres appareils d’effacer leur copie.',
      ],
    },
    {
      title: 'Signalements et vidéos',
      text: [
        'Quand tu signales une erreur ou une réponse de l’IA, les auteurs reçoivent ton commentaire et le contenu signalé. Ils restent jusqu’à leur traitement, sans lien avec ton compte.',
        'Rien n’est chargé depuis YouTube avant que tu lances une vidéo. Google reçoit alors ton adresse IP et peut déposer ses traceurs.',
      ],
    },
    {
      title: 'Tes droits',
      text: [
        'Dans les réglages, tu peux exporter tes données et supprimer ton compte. La suppression est immédiate\u00A0; une sauvegarde du serveur peut en garder une copie jusqu’à son remplacement.',
        'Pour corriger une donnée ou t’opposer à son usage, écris à l’éditeur. Tu peux aussi saisir la CNIL (cnil.fr). Un parent peut le faire pour toi.',
      ],
    },
  ],
  en: [
    {
      title: 'In short',
      text: 'No advertising, no trackers, no analytics, and nothing is sold. We ask for neither your name nor your school.',
    },
    {
      title: 'Without an account',
      text: 'Your progress stays on your device. Our server sends you chapters and answers your searches, without keeping them.',
    },
    {
      title: 'Kept until you delete your account',
      text: [
        'To sign you in: your e-mail address, the date you signed up and a hash of your password, never the password itself.',
        'To bring your work to every device: your grade, settings, progress, flashcards, quiz answers, results, days of study, planned tests and reminder times.',
        'If you subscribe: the plan, its dates and its reference at Apple or Google, who get only a random identifier from us. We never see your means of payment.',
      ],
    },
    {
      title: 'AI help: 90 days',
      text: [
        'It works only from the age of 15 and with your consent, which you can withdraw in Settings. That consent and your age band are kept with your account.',
        'Your question, the exercise, your working and your earlier exchanges on that exercise go to the provider named before your first question, without your address or account id. Write nothing personal in them.',
        'We erase questions and answers after 90 days. The provider has its own retention periods.',
      ],
    },
    {
      title: 'For security',
      text: [
        'An e-mailed code lasts 15 minutes. It passes, with your address, through our mail service.',
        'To limit abuse, we count attempts by e-mail address and by IP address for about a day, as hashes. The app’s logs hold neither.',
        'A session expires after 180 days without use. If you delete your account, its hash stays until then, with no link to you, to tell your other devices to erase their copy.',
      ],
    },
    {
      title: 'Reports and videos',
      text: [
        'When you report a mistake or an AI answer, the authors get your comment and the reported content. These stay until they are dealt with, with no link to your account.',
        'Nothing is loaded from YouTube until you start a video. Google then gets your IP address and may set its trackers.',
      ],
    },
    {
      title: 'Your rights',
      text: [
        'In Settings you can export your data and delete your account. Deletion is immediate; a backup of the server may hold a copy until it is replaced.',
        'To correct your data or object to its use, write to the publisher. You may also complain to the CNIL (cnil.fr). A parent can do so for you.',
      ],
    },
  ],
});
