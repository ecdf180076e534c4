import { defineStrings } from '../../i18n/strings';

export const consentStrings = defineStrings({
  fr: {
    title: 'Avant ta première question',
    sent: (provider: string) =>
      `Ta question, l’exercice et ton travail sont envoyés à ${provider}, qui fournit l’IA. Ton adresse et ton compte ne le sont jamais.`,
    kept: 'N’écris rien de personnel. Nous gardons vos échanges 90\u00A0jours, et tu peux retirer ton accord dans les réglages.',
    age: 'Ton âge',
    ages: { under15: 'Moins de 15\u00A0ans', '15to17': '15 à 17\u00A0ans', adult: '18\u00A0ans ou\u00A0plus' },
    parent: 'Un de mes parents, ou mon responsable légal, est d’accord',
    tooYoung: 'L’IA est réservée aux 15\u00A0ans et plus.',
    tooYoungBody: 'D’ici là, les indices et la correction pas à pas sont là pour toi.',
    backToExercise: 'Revenir à l’exercice',
    agree: 'J’accepte',
    notSaved: 'Ton choix n’a pas été enregistré. Vérifie ta connexion et réessaie.',
    withdraw: 'Retirer mon accord',
    givenTo: (provider: string) => `Tes questions sont envoyées à ${provider}`,
    withdrawBody: 'Tes échanges avec l’IA seront effacés de ton compte. Tu pourras redonner ton accord plus tard.',
    withdrawn: 'Accord retiré',
  },
  en: {
    title: 'Before your first question',
    sent: (provider) =>
      `Your question, the exercise and your work are sent to ${provider}, which provides the AI. Your address and your account never are.`,
    kept: 'Write nothing personal. We keep your exchanges for 90 days, and you can withdraw your consent in Settings.',
    age: 'Your age',
    ages: { under15: 'Under 15', '15to17': '15 to 17', adult: '18 or over' },
    parent: 'A parent or legal guardian of mine agrees',
    tooYoung: 'The AI is for ages 15 and over.',
    tooYoungBody: 'Until then, the hints and the step-by-step solution are there for you.',
    backToExercise: 'Back to the exercise',
    agree: 'I agree',
    notSaved: 'Your choice was not saved. Check your connection and try again.',
    withdraw: 'Withdraw my consent',
    givenTo: (provider) => `Your questions are sent to ${provider}`,
    withdrawBody: 'Your exchanges with the AI will be erased from your account. You can consent again later.',
    withdrawn: 'Consent withdrawn',
  },
});
