import { CODE_LIFETIME_MINUTES } from '@cahier/core/accounts/credentials';
import type { CodeRequest } from '@cahier/core/api/accounts';
import type { Mail } from '../mail/mailer.ts';

const WORDING = {
  fr: {
    subject: (code: string) => `${code} est ton code Cahier de maths`,
    signUp: 'Bienvenue ! Voici ton code pour créer ton compte :',
    signIn: 'Voici ton code pour te connecter :',
    reset: 'Voici ton code pour choisir un nouveau mot de passe :',
    validity: `Il est valable ${CODE_LIFETIME_MINUTES} minutes. Ne le donne à personne.`,
    noCodeSubject: 'Ta demande de code Cahier de maths',
    hasAccount:
      'Cette adresse a déjà un compte. Connecte-toi dans l’application : tu peux y changer un mot de passe oublié.',
    hasNoAccount:
      'Cette adresse n’a pas de compte. Essaie avec une autre adresse, ou crée un compte dans l’application.',
    ignore: 'Si tu n’as rien demandé, ignore ce message.',
  },
  en: {
    subject: (code: string) => `${code} is your Cahier de maths code`,
    signUp: 'Welcome! Here is your code to create your account:',
    signIn: 'Here is your code to sign in:',
    reset: 'Here is your code to choose a new password:',
    validity: `It is valid for ${CODE_LIFETIME_MINUTES} minutes. Give it to no one.`,
    noCodeSubject: 'Your request for a Cahier de maths code',
    hasAccount: 'This address already has an account. Sign in from the app, where you can also reset your password.',
    hasNoAccount: 'This address has no account. Try another address, or create an account in the app.',
    ignore: 'If you did not ask for this, ignore this message.',
  },
};

export function codeMail({ email, purpose, language }: CodeRequest, code: string): Mail {
  const words = WORDING[language];
  return {
    to: email,
    subject: words.subject(code),
    text: [words[purpose], code, words.validity, words.ignore].join('\n\n'),
  };
}

/** For a sign-up with a known address, or any other request with an unknown one. */
export function noCodeMail({ email, purpose, language }: CodeRequest): Mail {
  const words = WORDING[language];
  const reason = purpose === 'signUp' ? words.hasAccount : words.hasNoAccount;
  return { to: email, subject: words.noCodeSubject, text: `${reason}\n\n${words.ignore}` };
}
