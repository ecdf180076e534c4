import type { Macros, TypesetResult } from '@cahier/richtext/document';
import { useEffect, useMemo, useState } from 'react';
import type { Compiler, compilerFor } from './compiler';

export type CompilerState = { retry: () => void } & (
  | ({ status: 'ready' } & Compiler)
  | { status: 'loading' | 'error'; compile?: undefined; typeset?: undefined }
);

// Kept, so that only the first screen to need it shows a loading state.
let loaded: { compilerFor: typeof compilerFor } | undefined;

/** Loads the compiler, for text that is made on the device. `compile` and `typeset` keep their identity. */
export function useCompiler(macros: Macros = {}, { isEnabled = true } = {}): CompilerState {
  const [module, setModule] = useState(loaded);
  const [failed, setFailed] = useState(false);

  useEffect(() => {
    if (module || failed || !isEnabled) return;
    import('./compiler').then(
      (imported) => {
        loaded = imported;
        setModule(imported);
      },
      () => setFailed(true),
    );
  }, [module, failed, isEnabled]);

  // Compared by content, so that callers need not memoise their table.
  const macrosJson = JSON.stringify(macros);
  return useMemo(() => {
    const retry = () => setFailed(false);
    if (!module) return { status: failed ? 'error' : 'loading', retry };
    return { status: 'ready', retry, ...module.compilerFor(JSON.parse(macrosJson) as Macros) };
  }, [module, failed, macrosJson]);
}

/** Undefined until the compiler has loaded. Without `tex`, the compiler is not loaded. */
export function useTypeset(tex: string | undefined): TypesetResult | undefined {
  const { typeset } = useCompiler({}, { isEnabled: tex !== undefined });
  return tex === undefined ? undefined : typeset?.(tex);
}
