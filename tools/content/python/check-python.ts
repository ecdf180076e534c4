import type { WrittenAnswer } from '@cahier/core/content/body/read-fields';
import { verifyClaim, type Finding } from '../../oracle/verify.ts';
import { runPython } from './interpreter.ts';
import type { Listing } from './listings.ts';

const ANSWER_BLANK = /\[\[r[ée]ponse\]\]/g;

const asPython = ({ spec }: WrittenAnswer) =>
  spec.kind === 'python' ? spec.expected : spec.expected.replaceAll(',', '.').replaceAll('^', '**');

const tidy = (output: string) => output.replace(/[ \t]+$/gm, '').trim();

/** Says what is wrong with a listing, once its blanks hold the stored answers. */
export async function findListingFault(
  { code, output, line }: Listing,
  answers: WrittenAnswer[],
): Promise<string | undefined> {
  const filled = code.replace(/\[\[(\w+)\]\]/g, (blank, name) => {
    // Two questions may name their blanks alike: a listing's own come after it.
    const answer = answers.find((each) => each.field.blank === name && each.line > line);
    return answer ? asPython(answer) : blank;
  });
  const result = await runPython('execute', filled);
  if ('error' in result)
    return `Ce programme échoue : ${result.error}. S'il ne doit pas tourner, l'ouvrir par \`\`\`python fragment.`;
  if (output === undefined || tidy(output) === tidy(result.text)) return undefined;
  return `Ce programme affiche ${JSON.stringify(tidy(result.text).slice(0, 500))}, et non ${JSON.stringify(tidy(output))}.`;
}

/** `expression` is what stands inside `python(…)`. */
export async function verifyInPython(expression: string, answer: WrittenAnswer): Promise<Finding> {
  const { spec, field } = answer;
  const filled = expression.replace(ANSWER_BLANK, () => `(${asPython(answer)})`);
  const isTest = filled !== expression || field.blank !== undefined;
  const result = await runPython(
    'evaluate',
    spec.kind === 'python' && !isTest ? `(${filled}) == (${spec.expected})` : `(${filled})`,
  );
  if ('error' in result) return { outcome: 'unusable', message: `@contrôle python(${expression}) : ${result.error}.` };

  const isBareValue =
    /^([-+]?[\d.]+|True|False|\[[-\d., ]*\])$/.test(expression.trim()) || expression.trim() === asPython(answer);
  const agreed: Finding = { outcome: isBareValue ? 'restated' : 'verified' };
  if (result.text === 'True' && (isTest || spec.kind === 'python')) return agreed;
  if (result.text === 'False' || spec.kind === 'python') {
    return {
      outcome: 'refuted',
      message: `Avec la réponse « ${spec.expected} », le test python(${expression}) donne ${result.text} et non True.`,
    };
  }
  const finding = verifyClaim(result.text, spec);
  return 'message' in finding ? finding : agreed;
}
