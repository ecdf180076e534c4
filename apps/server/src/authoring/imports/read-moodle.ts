import { EMPTY_QUESTION, type QuestionForm, writeQuestion } from '@cahier/core/authoring/question-form';
import { XMLParser, XMLValidator } from 'fast-xml-parser';
import { z } from 'zod';
import { escapeText } from '../plain-text.ts';
import { type Bank, type BankRow, unreadable } from './bank.ts';
import { toDecimal } from './decimal.ts';
import { fromHtml } from './from-html.ts';

const parser = new XMLParser({
  ignoreAttributes: false,
  attributeNamePrefix: '',
  parseTagValue: false,
  htmlEntities: true,
  isArray: (name) => ['question', 'answer', 'unit'].includes(name),
});

/** An empty element is read as an empty string. */
const element = <Shape extends z.ZodRawShape>(shape: Shape) =>
  z.preprocess((value) => value || {}, z.object(shape)).prefault({});
const textShape = { text: z.string().default(''), format: z.string().optional() };

const questionSchema = z.object({
  type: z.string(),
  name: element(textShape),
  questiontext: element(textShape),
  generalfeedback: element(textShape),
  single: z.string().default('true'),
  answer: z
    .array(
      z.object({
        ...textShape,
        fraction: z.coerce.number(),
        tolerance: z.string().default('0'),
        feedback: element(textShape),
      }),
    )
    .default([]),
  units: element({ unit: z.array(z.object({ unit_name: z.string() })).default([]) }),
});
const quizSchema = z.object({ quiz: z.object({ question: z.array(z.looseObject({ type: z.string().optional() })) }) });

type MoodleQuestion = z.infer<typeof questionSchema>;

export function readMoodle(xml: string): Bank {
  const validity = XMLValidator.validate(xml.trimStart());
  if (validity !== true) return unreadable(`Ligne ${validity.err.line} : ce fichier n’est pas du XML valide.`);
  if (/<!ENTITY/i.test(xml)) return unreadable('Ce fichier déclare des entités XML, ce que Moodle ne fait jamais.');
  const quiz = quizSchema.safeParse(parser.parse(xml));
  if (!quiz.success) return unreadable('Ce fichier n’est pas un export de questions au format « Moodle XML ».');

  const rows = quiz.data.quiz.question
    .filter(({ type }) => type !== 'category')
    .map((written, index): BankRow => {
      const { data: question } = questionSchema.safeParse(written);
      const place = `Question ${index + 1}${question?.name.text ? ` (${question.name.text})` : ''}`;
      if (!question) return { place, body: '', faults: ['Cette question est incomplète ou illisible.'] };
      const faults: string[] = [];
      return { place, body: writeQuestion(toQuestion(question, faults)), faults };
    });
  return {
    rows,
    faults: [],
    notes: ['Les notes partielles, les indices et les commentaires des mauvais choix ne sont pas repris.'],
  };
}

function toQuestion(question: MoodleQuestion, faults: string[]): QuestionForm {
  const toText = ({ text, format }: MoodleQuestion['name']): string => {
    // Moodle sets `$$…$$` within the line.
    const written = text.replace(/\$\$([^$]+)\$\$/g, '\\($1\\)');
    if (format === 'markdown') return written;
    return format === 'plain_text' ? escapeText(written, { keepLineBreaks: true }) : fromHtml(written, faults);
  };
  const { type, answer: answers } = question;
  const wholeMarks = answers.filter(({ fraction }) => fraction === 100);
  const [right] = wholeMarks;
  const explanation = toText(question.generalfeedback) || (right ? toText(right.feedback) : '');
  const form = { ...EMPTY_QUESTION, prompt: toText(question.questiontext), explanation };

  const isMultiple = type === 'multichoice' && ['false', '0'].includes(question.single);
  if (!['multichoice', 'truefalse', 'numerical', 'shortanswer'].includes(type)) {
    faults.push(`Les questions de type « ${type} » ne s’importent pas : la retirer de l’export.`);
  } else if (!isMultiple && wholeMarks.length !== 1) {
    faults.push('Il faut une réponse notée 100 %, et une seule.');
  }

  if (type === 'multichoice') {
    return {
      ...form,
      choices: answers.map((answer) => ({
        text: toText(answer),
        isRight: isMultiple ? answer.fraction > 0 : answer === right,
      })),
    };
  }
  if (type === 'truefalse')
    return { ...form, mode: 'trueFalse', truth: /^(true|vrai)$/i.test(right?.text ?? ''), choices: [] };

  const tolerance = Number(right?.tolerance) === 0 ? '' : toDecimal(right?.tolerance.toUpperCase());
  const expected = toDecimal(type === 'numerical' ? right?.text.toUpperCase() : right?.text);
  const unit = question.units.unit[0]?.unit_name ?? '';
  return { ...form, mode: 'typed', answer: { ...form.answer, expected, tolerance, unit } };
}
