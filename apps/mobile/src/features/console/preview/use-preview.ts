import type { StoredImage } from '@cahier/core/api/authoring';
import { checkItem } from '@cahier/core/checks/check-item';
import { imagesIn } from '@cahier/core/content/images';
import type { ItemBody } from '@cahier/core/content/items';
import type { ItemSource, Problem } from '@cahier/core/content/source';
import { mapTexts } from '@cahier/core/content/texts';
import { drawExercise } from '@cahier/core/drills/draw-exercise';
import type { Images } from '@cahier/richtext/document';
import { useQueries } from '@tanstack/react-query';
import { useMemo } from 'react';
import { useDebounce } from 'use-debounce';
import { useApi } from '../../../data/api/use-api';
import { type CompilerState, useCompiler } from '../../../ui/rich-text/use-compiler';
import { useMacros } from '../server';

const TYPING_PAUSE_MS = 300;
/** Enough to catch most faults between two keystrokes. Publishing checks many more. */
const DRILL_SEEDS = 3;

export interface Preview {
  compiler: CompilerState;
  /** For a drill, the exercise that its seed draws. Absent if that fails, or until the compiler has loaded. */
  body?: ItemBody;
  problems: Problem[];
}

/** Compiles and checks a body on the device, as the server will, each time that its author pauses. */
export function usePreview({ type, body: typed }: ItemSource, seed: number): Preview {
  const [text] = useDebounce(typed, TYPING_PAUSE_MS);
  const macros = useMacros();
  const compiler = useCompiler(macros.data);
  const compile = macros.status === 'loading' ? undefined : compiler.compile;
  const images = useImages(text);

  const checked = useMemo(
    () => compile && checkItem({ type, body: text }, { compile, seeds: DRILL_SEEDS }),
    [compile, type, text],
  );
  const body = useMemo((): ItemBody | undefined => {
    if (!compile || !checked) return undefined;
    if (checked.body.type !== 'drill') return mapTexts(checked.body, (document) => ({ ...document, images }));
    const exercise = drawExercise(checked.body.template, seed, compile, images);
    return exercise && { type: 'exercise', ...exercise };
  }, [compile, checked, seed, images]);

  return useMemo(() => ({ compiler, body, problems: checked?.problems ?? [] }), [compiler, body, checked]);
}

const toImages = (results: { data?: StoredImage }[]): Images =>
  Object.fromEntries(results.flatMap(({ data }) => (data ? [[data.id, data]] : [])));

function useImages(text: string): Images {
  const api = useApi();
  return useQueries({
    queries: [...new Set(imagesIn(text).map(({ id }) => id))].map((id) => ({
      queryKey: ['uploaded image', id],
      queryFn: () => api.request<StoredImage>('GET', `/authoring/images/${id}`),
      staleTime: Infinity,
    })),
    combine: toImages,
  });
}
