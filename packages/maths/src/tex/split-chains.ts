import { isInvisible, texTokens } from './tokens.ts';

/** `A = B ≈ C`: one relation stands between each two members, which are TeX. */
export interface Chain {
  members: string[];
  relations: string[];
}

const RELATION = /^([=<>≈]|\\(approx|simeq|neq?|[lg]eq?|[lg]eqslant|in|notin|subset|mapsto|longmapsto|to|leftarrow))$/;
const BREAK = /^([,;]|\\\\|\\(q?quad|iff|implies|(Long)?([lL]eft)?[rR]ightarrow))$/;
const LINKING_WORD = /^\\(text|mbox)\s*\{[\s,]*(et|ou|donc|soit|car|puis|si|pour|avec|alors|d['’]où)[\s,]*\}$/;
const LAYOUT = /^\\(begin|end)\s*\{(aligned|align\*?|gathered|cases|array)\}$/;
const OPENER = /^([({]|\\\{|\\begin.*)$/;
const CLOSER = /^([)}]|\\\}|\\end.*)$/;
const FINAL_UNIT = /(\\(text|mathrm)\s*\{(?!e\})[^{}]*\}(\^\{?[23]\}?)?|\\euro|€)$/;
const SCALING_UNIT = /%|milli|cent/;

/** Cuts a formula into its statements, and each of them at its relations. */
export function splitChains(tex: string): Chain[] {
  const chains: Chain[] = [];
  let chain: Chain = { members: [], relations: [] };
  let member: string[] = [];
  let depth = 0;

  const endMember = (): void => {
    chain.members.push(trimmed(member));
    member = [];
  };
  const endChain = (): void => {
    endMember();
    if (chain.members.some(Boolean)) chains.push(withoutFinalUnit(chain));
    chain = { members: [], relations: [] };
  };

  for (const token of texTokens(withoutAlignment(tex))) {
    if (depth <= 0 && RELATION.test(token)) {
      endMember();
      chain.relations.push(token === '\\approx' || token === '\\simeq' ? '≈' : token);
    } else if (depth <= 0 && (BREAK.test(token) || LINKING_WORD.test(token) || LAYOUT.test(token))) {
      endChain();
    } else {
      depth += Number(OPENER.test(token)) - Number(CLOSER.test(token));
      member.push(token);
    }
  }
  endChain();
  return chains;
}

/** A row that starts with a relation or an operator goes on from the row above. */
function withoutAlignment(tex: string): string {
  return tex
    .replace(/\\\\(?:\[[^\]]{0,9}\])?\s*(?:(?:&\s*)?(?==|\\approx)|&\s*(?:\\q?quad\s*)?(?=[-+]|\\times))/g, ' ')
    .replace(/&\s*(?==|\\approx)/g, '')
    .replace(/(=|\\approx)\s*&/g, '$1 ');
}

function trimmed(tokens: string[]): string {
  const isPadding = (token = ''): boolean => isInvisible(token) || token === '.';
  let end = tokens.length;
  while (isPadding(tokens[end - 1])) end--;
  // 0,333... is not 0,333.
  const goesOn = tokens.slice(end).join('').includes('..');
  return (goesOn ? tokens : tokens.slice(0, end)).join('').trim();
}

/** The unit of `2 × 3 = 6 cm` can be ignored, unlike those of `2 m = 200 cm`, whose first member stays unreadable. */
function withoutFinalUnit({ members, relations }: Chain): Chain {
  const last = (members.at(-1) ?? '').replace(FINAL_UNIT, (unit) =>
    relations.length === 0 || SCALING_UNIT.test(unit) ? unit : '',
  );
  return { members: [...members.slice(0, -1), last], relations };
}
