import type { Exchange } from '../api/tutor.ts';
import type { Grade } from '../content/grades.ts';
import type { Field, Response } from '../content/items.ts';
import { type ChoiceResponse, rightChoices } from '../practice/check-reply.ts';
import type { Remark } from '../practice/judge-line.ts';
import { mistakesFr } from '../practice/mistakes-fr.ts';
import { shownAnswer } from '../practice/shown-answer.ts';
import { word } from '../practice/wording.ts';
import type { Fault } from './guard/find-faults.ts';
import { instructionsFor } from './instructions.ts';
import { isOpen, type Situation, type Standing } from './situation.ts';

export interface ChatMessage {
  role: 'system' | 'user' | 'assistant';
  content: string;
}

export type EarlierExchange = Pick<Exchange, 'questionIndex' | 'question' | 'answer'>;

const EMAIL_ADDRESS = /[^\s@]+@[^\s@]+\.\p{L}+/gu;

const VERDICTS: Record<Remark['status'], string> = {
  right: 'réponse juste',
  follows: 'ligne juste, mais ce n’est pas encore la réponse',
  unchecked: 'ni confirmée ni réfutée',
  wrong: 'FAUX',
  again: 'inachevée, illisible, ou pas sous la forme demandée',
};

const REPROACHES: Record<Fault['kind'], string> = {
  leak: 'Elle dévoile une réponse secrète',
  falseCalculation: 'Elle contient un calcul faux',
  markup: 'Elle ne peut pas être affichée',
};

/** Later questions are left out: a model cannot give away what it was never told. */
export function buildPrompt(grade: Grade, situation: Situation, exchanges: EarlierExchange[]): ChatMessage[] {
  const { statement, earlier, current, message } = situation;
  const sections = [
    instructionsFor(grade),
    `# Énoncé\n${statement}`,
    ...earlier.map((standing, index) => `# Question ${index + 1}\n${describeQuestion(standing)}`),
    `# Question ${earlier.length + 1}, EN COURS\n${describeQuestion(current)}`,
    `# Travail de l’élève sur cette question\n${describeWork(current) || 'Rien pour l’instant.'}`,
  ];
  return [
    { role: 'system', content: sections.join('\n\n') },
    ...exchanges.flatMap(({ questionIndex, question, answer }): ChatMessage[] => [
      fromStudent(questionIndex, question),
      { role: 'assistant', content: answer },
    ]),
    fromStudent(earlier.length, message),
  ];
}

/** The same conversation, asking for a reply without the faults of the last one. */
export function askAgain(messages: ChatMessage[], reply: string, faults: Fault[]): ChatMessage[] {
  const lines = [
    'Message de l’application : ta réponse n’a pas été montrée à l’élève.',
    ...faults.map(({ kind, text }) => `- ${REPROACHES[kind]} : ${text}`),
    'Écris-lui une autre réponse, sans ces défauts et sans parler de ce message.',
  ];
  return [...messages, { role: 'assistant', content: reply }, { role: 'user', content: lines.join('\n') }];
}

function fromStudent(questionIndex: number, message: string): ChatMessage {
  return { role: 'user', content: `(Question ${questionIndex + 1}) ${redactAddresses(message)}` };
}

function redactAddresses(text: string): string {
  return text.replace(EMAIL_ADDRESS, '[adresse]');
}

function describeQuestion(standing: Standing): string {
  const { lead, prompt, response, hints, steps, hintsShown, stepsShown } = standing;
  const secrecy = isOpen(standing) ? 'SECRÈTE' : 'connue de l’élève';
  return [
    lead,
    prompt,
    ...(response && response.kind !== 'typed' ? response.choices.map((choice) => `Choix proposé : ${choice}`) : []),
    response && `Réponse (${secrecy}) : ${describeAnswer(response)}`,
    ...hints.map(
      (hint, index) => `Indice ${index + 1} (${index < hintsShown ? 'affiché' : 'pas encore lu'}) : ${hint}`,
    ),
    ...steps.map((step, index) => `Étape ${index + 1} (${index < stepsShown ? 'affichée' : 'cachée'}) : ${step}`),
  ]
    .filter(Boolean)
    .join('\n');
}

function describeAnswer(response: Response<string>): string {
  if (response.kind === 'typed')
    return response.fields.map((field) => nameOf(field) + shownAnswer(field.spec)).join(' | ');
  return describeChoices(response, rightChoices(response), response.kind === 'trueFalse' ? response.truth : undefined);
}

function describeChoices({ choices }: ChoiceResponse<string>, chosen: number[], truth?: boolean): string {
  const verdict = truth === undefined ? [] : [truth ? 'Vrai' : 'Faux'];
  return [...verdict, ...chosen.flatMap((index) => choices[index] ?? [])].join(' | ');
}

function describeWork({ response, lines, chosen, truth, isRight }: Standing): string {
  if (!response) return 'Cette question se rédige sur papier : tu ne vois pas son travail.';
  if (response.kind !== 'typed') {
    const choices = describeChoices(response, chosen, truth);
    return choices && `${choices} → correcteur : ${VERDICTS[isRight ? 'right' : 'wrong']}`;
  }
  return response.fields
    .flatMap((field, index) =>
      (lines[index] ?? []).map(({ text, remark }, rank) => {
        const name = response.fields.length > 1 ? nameOf(field) : '';
        return `Ligne ${rank + 1} : ${name}${redactAddresses(text)} → correcteur : ${describeRemark(field, remark)}`;
      }),
    )
    .join('\n');
}

function describeRemark({ mistakes }: Field<string>, remark: Remark): string {
  if (remark.status !== 'wrong') return VERDICTS[remark.status];
  const known = remark.knownMistake === undefined ? undefined : mistakes[remark.knownMistake];
  const cause = known?.explanation ?? (remark.mistake && word(mistakesFr, remark.mistake));
  return cause ? `${VERDICTS.wrong}. ${cause}` : VERDICTS.wrong;
}

function nameOf({ label, blank }: Field<string>): string {
  if (blank) return `case ${blank} : `;
  return label ? `${label} ` : '';
}
