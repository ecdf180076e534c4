import { randomUUID } from 'node:crypto';
import { TUTOR_LIMITS } from '@cahier/core/tutor/limits';
import { expect, type Page } from '@playwright/test';
import { navigateTo } from '../course/open-items.ts';
import { field, signIn } from './account.ts';
import { LAPTOP, press } from './authoring.ts';
import type { Backend } from './backend.ts';
import { playSession, submitAnswer } from './coach.ts';
import { OTHER_GUEST_SCREENS, STUDY_SCREENS } from './screens.ts';
import { button, shown, startAsGuest, tab } from './study.ts';

/** Inspects the current screen. `stateName` identifies it in failure messages. */
type CheckScreen = (stateName: string) => Promise<void>;

type VisitScreens = (page: Page, checkScreen: CheckScreen, backend: Backend) => Promise<void>;

function createSteps(page: Page, checkScreen: CheckScreen) {
  const checkAfterText = async (text: string) => {
    await expect(shown(page, text).or(page.getByRole('dialog').getByText(text)).first()).toBeVisible();
    await checkScreen(`${new URL(page.url()).pathname} "${text}"`);
  };
  return {
    checkAfterText,
    async checkRoutes(textByPath: Record<string, string>) {
      for (const [path, text] of Object.entries(textByPath)) {
        await navigateTo(page, path);
        await checkAfterText(text);
      }
    },
    /** Opens a dialog by clicking each of `buttonNames` in turn, checks it and closes it. */
    async checkDialog(...buttonNames: (string | RegExp)[]) {
      for (const name of buttonNames) await button(page, name).first().click();
      await expect(page.getByRole('dialog')).toBeVisible();
      await checkScreen(`dialog "${buttonNames.at(-1)}"`);
      await page.keyboard.press('Escape');
    },
  };
}

const visitStudyScreens: VisitScreens = async (page, checkScreen) => {
  const { checkAfterText, checkRoutes, checkDialog } = createSteps(page, checkScreen);
  await page.goto('/');
  await checkAfterText('Commencer sans compte');
  await button(page, 'Commencer sans compte').click();
  await page.getByRole('radio', { name: 'Terminale' }).click();
  await tab(page, 'Réglages').click();
  await checkDialog('Classe');
  await navigateTo(page, '/read/t-demo-cours');
  await checkDialog('Sommaire');
  await checkDialog('Signaler une erreur');
  await button(page, 'Marquer comme lu').click();
  await checkRoutes(STUDY_SCREENS);
};

const visitAnswerStates: VisitScreens = async (page, checkScreen) => {
  const { checkAfterText, checkRoutes } = createSteps(page, checkScreen);
  await startAsGuest(page);
  await navigateTo(page, '/exercise/t-demo-ex');
  await submitAnswer(page, '1/3');
  await page.getByRole('textbox').click();
  await button(page, 'Indice').click();
  await button(page, 'Étape suivante').click();
  await checkAfterText('Il y a quatre boules en tout.');
  await submitAnswer(page, '1/4');
  await page.getByRole('img', { name: 'Réponse juste' }).waitFor();
  await checkScreen('solved exercise');

  await navigateTo(page, '/quiz/t-demo');
  await submitAnswer(page, '0,5');
  await checkAfterText('Bonne réponse');
  await button(page, 'Question suivante').click();
  await page.getByRole('radio', { name: 'impossible' }).click();
  await button(page, 'Vérifier').click();
  await checkAfterText('Toutes les issues le réalisent.');
  await button(page, 'Voir mon score').click();
  await checkAfterText('1 / 2');

  await navigateTo(page, '/cards/t-demo');
  await button(page, 'Voir la réponse').click();
  await checkAfterText('Facile');
  await checkRoutes({ '/mistakes': 'Calculer une probabilité', '/coach': 'Chapitres vus en classe' });
  await button(page, 'Commencer la séance').click();
  await checkAfterText('Carte à revoir');
  await checkRoutes(OTHER_GUEST_SCREENS);
};

const visitExamScreens: VisitScreens = async (page, checkScreen) => {
  const { checkAfterText, checkRoutes, checkDialog } = createSteps(page, checkScreen);
  await startAsGuest(page);
  await button(page, 'J’ai un contrôle').click();
  await page.getByRole('radio').nth(2).click();
  await button(page, 'Préparer mon plan').click();
  await checkAfterText('Coche au moins un chapitre.');
  await page.getByRole('checkbox', { name: 'Probabilités' }).click();
  await button(page, 'Préparer mon plan').click();
  await checkAfterText('Commencer la séance');

  await checkRoutes({ '/exams': 'Commencer (1 h)' });
  await button(page, 'Commencer (4 h)').click();
  await checkAfterText('Compléter l’arbre.');
  await page.getByRole('tab').last().click();
  await checkDialog('Abandonner');
  await button(page, 'Rendre ma copie').click();
  await press(page.getByRole('dialog'), 'Rendre ma copie');
  await checkAfterText('Réponse attendue');
  await tab(page, 'Langue').click();
  await checkAfterText('Très satisfaisant');
  await button(page, 'Voir ma note').click();
  await checkAfterText('Réponses vérifiées');
};

const visitSummaryAndFailureStates: VisitScreens = async (page, checkScreen) => {
  const { checkAfterText, checkRoutes, checkDialog } = createSteps(page, checkScreen);
  await page.route('**/api/chapters/t-demo/pack', (route) => route.fulfill({ json: {} }));
  await startAsGuest(page, 'Première');
  await button(page, 'Coche les chapitres vus en classe').click();
  await page.getByRole('checkbox', { name: 'Calcul mental' }).click();
  await button(page, 'Me situer en 6 questions').click();
  await playSession(page, { fails: 'moyenne' });
  await checkAfterText('Test terminé');
  await navigateTo(page, '/downloads');
  await button(page, 'Télécharger toute mon année').click();
  await checkAfterText('Toute ton année est disponible hors ligne.');
  await checkDialog('Retirer Calcul mental');

  await checkRoutes({ '/read/t-demo-cours': 'Ça n’a pas marché' });
  await page.context().setOffline(true);
  await checkRoutes({ '/quiz/t-offert': 'Pas de connexion', '/': 'Tu es hors ligne' });
};

const visitAccountScreens: VisitScreens = async (page, checkScreen, backend) => {
  const { checkAfterText, checkRoutes, checkDialog } = createSteps(page, checkScreen);
  await page.goto('/sign-in');
  await button(page, 'Me connecter').click();
  await page.getByRole('alert').first().waitFor();
  await checkScreen('/sign-in with validation errors');
  await signIn(page, await backend.createAccount());

  await navigateTo(page, '/exercise/t-demo-ex');
  await button(page, 'Demander à l’IA').click();
  await page.getByRole('radio', { name: '15 à 17 ans' }).click();
  await page.getByRole('checkbox', { name: 'Un de mes parents' }).click();
  await checkAfterText('J’accepte');
  await button(page, 'J’accepte').click();
  await field(page, 'Ta question').fill('Comment je démarre ?');
  await button(page, 'Envoyer').click();
  await page.getByText('Réponse de l’IA').waitFor({ timeout: TUTOR_LIMITS.timeoutMs });
  await checkScreen('tutor answer');
  await checkDialog('Besoin de parler à quelqu’un');
  await press(page.getByRole('dialog'), 'Fermer');
  await checkRoutes({ '/settings': 'Me déconnecter' });
  await checkDialog('Me déconnecter');
  await checkRoutes({ '/delete-account': 'Supprimer mon compte' });
};

const visitConsoleScreens: VisitScreens = async (page, checkScreen, backend) => {
  const { checkAfterText, checkRoutes, checkDialog } = createSteps(page, checkScreen);
  await signIn(page, await backend.createAccount({ isAuthor: true }));
  await backend.call('POST', '/reports', {
    body: { id: randomUUID(), itemId: 't-demo-cours', reason: 'other', comment: 'Il manque un mot.' },
  });

  await checkRoutes({ '/console': 'Nouveau chapitre' });
  await checkDialog('Nouveau chapitre');
  await checkRoutes({ '/console?chapter=t-demo': 'Tirer une boule' });
  await checkDialog('Ajouter un contenu');
  await checkRoutes({
    '/console/chapter/t-demo': 'Ajouter une compétence',
    '/console/import?chapter=t-demo': 'Importer',
    '/console/reports': 'Il manque un mot.',
    '/console/macros': 'Nouvelle macro',
  });
  await checkDialog('Nouvelle macro');

  await checkRoutes({ '/console/item/t-demo-q-choix': 'Formule' });
  for (const toolName of ['Formule', 'Image', 'LaTeX']) await checkDialog(toolName);
  await checkDialog('Autres actions', 'Versions publiées');
  await checkDialog('Autres actions', 'Valider la relecture');
  await tab(page, 'Réglages').click();
  await checkAfterText('Durée en minutes');
  await page.setViewportSize(LAPTOP.viewport);
  await checkRoutes({ '/console/item/t-demo-ex': 'Ta réponse', '/console?chapter=t-demo': 'Tirer une boule' });
};

/** Together, these visit every route, with the main dialogs and answer states. */
export const SCREEN_VISITS = {
  'study screens': visitStudyScreens,
  'answer states and guest screens': visitAnswerStates,
  'class test and exam screens': visitExamScreens,
  'session summary, error and offline states': visitSummaryAndFailureStates,
  'account and tutor screens': visitAccountScreens,
  'console screens': visitConsoleScreens,
};
