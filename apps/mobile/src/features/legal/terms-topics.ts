import { defineStrings } from '../../i18n/strings';
import type { Topic } from '../../ui/topics';

export const termsTopics = defineStrings<Topic[]>({
  fr: [
    {
      title: 'Le service',
      text: [
        'Cahier de maths t’aide à réviser les maths du lycée. Une partie du contenu est gratuite, avec ou sans compte. Il est réservé à ton usage personnel.',
        'Le cours fourni et les réponses de l’IA sont écrits par des modèles d’intelligence artificielle et peuvent contenir des erreurs. Ils ne remplacent pas ton professeur et ne garantissent aucune note.',
      ],
    },
    {
      title: 'Ton compte',
      text: 'Il est personnel\u00A0: garde ton mot de passe et tes codes pour toi. Avant 15\u00A0ans, crée-le avec l’accord d’un parent. Tu peux le supprimer à tout moment dans les réglages.',
    },
    {
      title: 'Premium',
      text: [
        'L’abonnement, mensuel ou annuel, ouvre tout le contenu. Il est vendu par l’App Store ou Google Play, au prix affiché avant l’achat. Avant 18\u00A0ans, il te faut l’accord d’un parent.',
        'Il se renouvelle automatiquement, sauf si tu le résilies dans la boutique au moins 24\u00A0heures avant l’échéance. Un essai gratuit devient payant de la même façon. Supprimer ton compte ou l’application ne le résilie pas.',
        'Après résiliation, Premium reste ouvert jusqu’à l’échéance, et ta progression est conservée. Rétractation et remboursement se demandent à la boutique.',
      ],
    },
    {
      title: 'Bon usage',
      text: 'Ne revends pas le contenu, ne perturbe pas le service, et garde l’aide de l’IA pour tes questions de maths.',
    },
    {
      title: 'En cas de désaccord',
      text: 'Écris d’abord à l’éditeur. Ces conditions relèvent du droit français et ne retirent rien à tes droits de consommateur.',
    },
  ],
  en: [
    {
      title: 'The service',
      text: [
        'Cahier de maths helps you study lycée maths. Part of the content is free, with or without an account. It is for your personal use.',
        'The course that comes with the app and the AI’s answers are written by AI models and may hold mistakes. They do not replace your teacher or guarantee any mark.',
      ],
    },
    {
      title: 'Your account',
      text: 'It is yours alone: keep your password and codes to yourself. If you are under 15, create it with a parent’s agreement. You can delete it at any time in Settings.',
    },
    {
      title: 'Premium',
      text: [
        'The subscription, monthly or yearly, opens all the content. It is sold by the App Store or Google Play, at the price shown before you buy. If you are under 18, you need a parent’s agreement.',
        'It renews by itself unless you cancel it in the store at least 24 hours before it ends. A free trial turns into a paid plan in the same way. Deleting your account or the app does not cancel it.',
        'Once cancelled, Premium stays open until its end date, and your progress is kept. Ask the store for a withdrawal or a refund.',
      ],
    },
    {
      title: 'Fair use',
      text: 'Do not resell the content or disrupt the service, and keep AI help for your maths questions.',
    },
    {
      title: 'If we disagree',
      text: 'Write to the publisher first. These terms are under French law and take nothing from your rights as a consumer.',
    },
  ],
});
