import { FORM_KEYWORDS, KIND_KEYWORDS, splitOptions } from '../content/body/answer-line.ts';
import { named } from '../content/body/directives.ts';
import { FIELD_DIRECTIVES } from '../content/body/read-fields.ts';
import { fold, keywordReader } from '../text/fold.ts';
import { readParts, writeDirective, writeParts } from './form-text.ts';

/** Each part as it is typed, since a draft may be half done. `kind` and `form` are the format's keywords. */
export interface AnswerFields {
  kind: string;
  form: string;
  tolerance: string;
  round: string;
  unit: string;
  expected: string;
  /** Options that have no field, such as a domain. */
  otherOptions: string[];
}

export interface QuestionForm {
  prompt: string;
  mode: 'choice' | 'typed' | 'trueFalse';
  /** For a true or false, the justifications on offer. */
  choices: { text: string; isRight: boolean }[];
  truth: boolean;
  answer: AnswerFields;
  /** The directives that follow a typed answer, as text: its label, known mistakes, further answers. */
  details: string;
  explanation: string;
}

export const EMPTY_QUESTION: QuestionForm = {
  prompt: '',
  mode: 'choice',
  choices: [
    { text: '', isRight: true },
    { text: '', isRight: false },
  ],
  truth: true,
  answer: { kind: KIND_KEYWORDS.number, form: '', tolerance: '', round: '', unit: '', expected: '', otherOptions: [] },
  details: '',
  explanation: '',
};

const OPTION_KEYWORDS = { round: 'arrondi', tolerance: 'tolérance', unit: 'unité' } as const;
const optionNamed = keywordReader(OPTION_KEYWORDS);

const spelt = (keywords: Record<string, string>, word: string) =>
  Object.values(keywords).find((keyword) => fold(keyword) === fold(word));

export function readQuestion(body: string): QuestionForm | undefined {
  const parts = readParts(body, ['explanation'], [...FIELD_DIRECTIVES, 'right', 'wrong', 'true', 'false']);
  if (!parts) return undefined;
  const form = { ...EMPTY_QUESTION, prompt: parts.opening, explanation: parts.textOf('explanation') };
  const choices = named(parts.directives, 'right', 'wrong').map(({ name, content }) => ({
    text: content.text,
    isRight: name === 'right',
  }));
  const [truth, ...otherTruths] = named(parts.directives, 'true', 'false');
  const [first, ...details] = named(parts.directives, ...FIELD_DIRECTIVES);

  if (first) {
    const answer = first.name === 'answer' ? readAnswer(first.content.text) : undefined;
    if (!answer || truth || choices.length > 0) return undefined;
    return {
      ...form,
      mode: 'typed',
      answer,
      details: writeParts(...details.map(({ name, content }) => writeDirective(name, content.text))),
    };
  }
  if (!truth) return { ...form, choices };
  if (truth.content.text || otherTruths.length > 0) return undefined;
  return { ...form, mode: 'trueFalse', truth: truth.name === 'true', choices };
}

export function writeQuestion({ prompt, mode, choices, truth, answer, details, explanation }: QuestionForm): string {
  const offered = choices.map(({ text, isRight }) => writeDirective(isRight ? 'right' : 'wrong', text));
  const responses = {
    choice: offered,
    trueFalse: [writeDirective(truth ? 'true' : 'false'), ...offered],
    typed: [writeDirective('answer', writeAnswer(answer)), details],
  };
  return writeParts(prompt, ...responses[mode], writeDirective('explanation', explanation));
}

function readAnswer(text: string): AnswerFields | undefined {
  const [, head, expected = ''] = /^([^:\n]+):(.*)$/.exec(text) ?? [];
  if (!head) return undefined;
  const [kind = '', ...options] = splitOptions(head.trim());
  const answer: AnswerFields = {
    ...EMPTY_QUESTION.answer,
    kind: spelt(KIND_KEYWORDS, kind) ?? kind,
    expected: expected.trim(),
    otherOptions: [],
  };
  for (const option of options) {
    const [, word = '', value = ''] = /^(\S+)\s+(.+)$/.exec(option) ?? [];
    const name = optionNamed(word);
    const form = spelt(FORM_KEYWORDS, option);
    if (name) answer[name] = value;
    else if (form) answer.form = form;
    else answer.otherOptions.push(option);
  }
  return answer;
}

function writeAnswer(answer: AnswerFields): string {
  const valued = (['round', 'tolerance', 'unit'] as const).map(
    (name) => answer[name].trim() && `${OPTION_KEYWORDS[name]} ${answer[name].trim()}`,
  );
  return `${[answer.kind, answer.form, ...valued, ...answer.otherOptions].filter(Boolean).join(', ')} : ${answer.expected.trim()}`;
}
