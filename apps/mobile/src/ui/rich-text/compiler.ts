import { createCompiler } from '@cahier/richtext/compile';
import type { Compile, Macros, Typeset } from '@cahier/richtext/document';
import { createTypesetter } from '@cahier/richtext/typeset';

export interface Compiler {
  compile: Compile;
  typeset: Typeset;
}

/** This file brings in MathJax: reach it through `useCompiler`, which keeps it out of the first load. */
export function compilerFor(macros: Macros): Compiler {
  return { compile: createCompiler({ macros }), typeset: createTypesetter({ macros }) };
}
