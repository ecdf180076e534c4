import type { Formula, Glyphs } from '@cahier/richtext/document';
import type { ReactNode } from 'react';
import { DisplayedFormula } from './displayed-formula';
import { type LookProps, useLook } from './look';

interface Props extends LookProps {
  formula: Formula;
  glyphs: Glyphs;
}

/** One formula on its own, as `typeset` returns it. It wraps or scrolls when it is too wide. */
export function FormulaView({ formula, glyphs, align = 'left', ...props }: Props): ReactNode {
  const look = useLook({ glyphs }, { align, ...props });
  return <DisplayedFormula formula={formula} look={look} />;
}
