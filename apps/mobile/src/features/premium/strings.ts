import type { Store } from '@cahier/core/billing/plans';
import { countEn, countFr, defineStrings } from '../../i18n/strings';

export const STORE_NAMES: Record<Store, string> = { apple: 'App Store', google: 'Google Play' };

export const premiumStrings = defineStrings({
  fr: {
    premium: 'Premium',
    headline: 'Ouvre tout le cahier',
    pitch: (grade?: string) =>
      `Premium ouvre les trois classes, même hors ligne. ${grade ? `En ${grade}, tu` : 'Tu'} as en plus\u00A0:`,
    unlocks: {
      readings: ['cours ou fiche', 'cours et fiches'],
      exercises: ['exercice corrigé', 'exercices corrigés'],
      questions: ['question de quiz', 'questions de quiz'],
      cards: ['carte à réviser', 'cartes à réviser'],
    },
    ai: (premium: number, free: number) =>
      `${premium} questions à l’IA par jour au lieu de\u00A0${free}.\nAvant 15\u00A0ans, pas d’IA\u00A0: tu as les indices.`,
    plan: 'Formule',
    plans: { monthly: 'Mensuel', yearly: 'Annuel' },
    per: { monthly: 'par mois', yearly: 'par an' },
    trial: (days: number) => `${countFr(days, 'jour')} d’essai gratuit`,
    subscribe: 'M’abonner',
    startTrial: 'Commencer l’essai gratuit',
    signInFirst: 'Me connecter pour m’abonner',
    charge: (price: string) => `${price}, jusqu’à résiliation.`,
    chargeAfterTrial: (days: number, price: string) =>
      `Gratuit pendant ${countFr(days, 'jour')}, puis ${price}, jusqu’à\u00A0résiliation.`,
    renewal:
      'Le paiement passe par la boutique de ton téléphone. L’abonnement se renouvelle automatiquement, sauf si tu le résilies dans cette boutique au moins 24\u00A0heures avant la fin de l’essai ou de la période. Avant 18\u00A0ans, demande l’accord d’un parent.',
    restore: 'Restaurer mon achat',
    welcome: 'Premium est actif. Bonnes révisions\u00A0!',
    inBrowser:
      'L’abonnement se prend dans l’application pour téléphone. Il vaut ensuite ici aussi, avec le même compte.',
    outcomes: {
      cancelled: { title: 'Achat annulé', message: 'Rien n’a été facturé.' },
      awaitingParent: {
        title: 'En attente de l’accord d’un parent',
        message: 'Premium s’ouvrira tout seul dès qu’il aura accepté. Tu peux fermer cet écran.',
      },
      pending: {
        title: 'Paiement en attente',
        message: 'Premium s’ouvrira tout seul dès que la boutique l’aura reçu. Tu peux fermer cet écran.',
      },
      notAllowed: {
        title: 'Les achats sont bloqués sur cet appareil',
        message: 'Un parent peut les autoriser dans ses réglages.',
      },
      failed: {
        title: 'L’achat n’a pas abouti',
        message: 'Vérifie le moyen de paiement dans la boutique, puis réessaie.',
      },
      nothingToRestore: {
        title: 'Rien à restaurer',
        message: 'Ce compte de la boutique n’a pas d’abonnement en cours.',
      },
      taken: {
        title: 'Cet abonnement est lié à un autre compte',
        message: 'Connecte-toi avec le compte Cahier de maths qui a servi à l’acheter.',
      },
      unconfirmed: {
        title: 'Ton achat attend sa confirmation',
        message: 'Ne le refais pas\u00A0: Premium s’ouvrira dès qu’il sera vérifié.',
      },
      unavailable: { title: 'Boutique indisponible', message: 'Vérifie ta connexion, puis réessaie.' },
    },
    subscription: 'Abonnement',
    free: 'Formule gratuite',
    asAuthor: 'Tout est ouvert aux auteurs.',
    states: { active: 'actif', trial: 'essai gratuit', unpaid: 'paiement refusé' },
    renewsOn: (date: string) => `Renouvellement le ${date}.`,
    firstChargeOn: (date: string) => `Premier paiement le ${date}.`,
    endsOn: (date: string) => `Se termine le ${date}.`,
    endedOn: (date: string) => `Terminé le ${date}. Ta progression est conservée.`,
    fixPayment: 'Mets à jour le moyen de paiement dans la boutique.',
    manage: (store: string) => `Gérer mon abonnement ${store}`,
  },
  en: {
    premium: 'Premium',
    headline: 'Open the whole course',
    pitch: (grade) => `Premium opens all three grades, offline too. ${grade ? `In ${grade}, you` : 'You'} also get:`,
    unlocks: {
      readings: ['lesson or sheet', 'lessons and sheets'],
      exercises: ['worked exercise', 'worked exercises'],
      questions: ['quiz question', 'quiz questions'],
      cards: ['flashcard', 'flashcards'],
    },
    ai: (premium, free) =>
      `${premium} AI questions a day instead of\u00A0${free}.\nNo AI under 15: you have the hints.`,
    plan: 'Plan',
    plans: { monthly: 'Monthly', yearly: 'Yearly' },
    per: { monthly: 'a month', yearly: 'a year' },
    trial: (days) => `${days}-day free trial`,
    subscribe: 'Purchase',
    startTrial: 'Start the free trial',
    signInFirst: 'Sign in to purchase',
    charge: (price) => `${price}, until you cancel.`,
    chargeAfterTrial: (days, price) => `Free for ${countEn(days, 'day')}, then ${price}, until you cancel.`,
    renewal:
      'You pay through your phone’s store. The subscription renews by itself unless you cancel it in that store at least 24 hours before the trial or the period ends. If you are under 18, ask a parent first.',
    restore: 'Restore',
    welcome: 'Premium is active. Enjoy!',
    inBrowser: 'Subscribe in the phone app. It then works here too, with the same account.',
    outcomes: {
      cancelled: { title: 'Purchase cancelled', message: 'Nothing was charged.' },
      awaitingParent: {
        title: 'Waiting for a parent’s approval',
        message: 'Premium will open by itself once they agree. You can close this screen.',
      },
      pending: {
        title: 'Payment pending',
        message: 'Premium will open by itself once the store has it. You can close this screen.',
      },
      notAllowed: {
        title: 'Purchases are blocked on this device',
        message: 'A parent can allow them in its settings.',
      },
      failed: {
        title: 'The purchase didn’t go through',
        message: 'Check the payment method in the store, then try again.',
      },
      nothingToRestore: { title: 'Nothing to restore', message: 'This store account has no current subscription.' },
      taken: {
        title: 'This subscription belongs to another account',
        message: 'Sign in with the Cahier de maths account that bought it.',
      },
      unconfirmed: {
        title: 'Your purchase is awaiting confirmation',
        message: 'Don’t buy again: Premium will open once it is verified.',
      },
      unavailable: { title: 'Store unavailable', message: 'Check your connection, then try again.' },
    },
    subscription: 'Subscription',
    free: 'Free plan',
    asAuthor: 'Everything is open to authors.',
    states: { active: 'active', trial: 'free trial', unpaid: 'payment failed' },
    renewsOn: (date) => `Renews on ${date}.`,
    firstChargeOn: (date) => `First payment on ${date}.`,
    endsOn: (date) => `Ends on ${date}.`,
    endedOn: (date) => `Ended on ${date}. Your progress is kept.`,
    fixPayment: 'Update the payment method in the store.',
    manage: (store) => `Manage my ${store} subscription`,
  },
});
