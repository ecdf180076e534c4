import { memo, type ReactNode } from 'react';
import { FormulaView } from '../../ui/rich-text/formula-view';
import { useTypeset } from '../../ui/rich-text/use-compiler';
import { Text } from '../../ui/text';
import type { ColorName } from '../../ui/theme';

interface Props {
  tex: string;
  /** Shown until the typesetter has loaded, or if it refuses the TeX. */
  plain: string;
  size: number;
  color?: ColorName;
}

/** Maths made on the device. */
export const Tex = memo(function Tex({ tex, plain, size, color }: Props): ReactNode {
  const result = useTypeset(tex);
  if (!result?.ok) {
    return (
      <Text color={color} style={{ fontSize: size, lineHeight: size * 1.5 }}>
        {plain}
      </Text>
    );
  }
  return <FormulaView formula={result.formula} glyphs={result.glyphs} size={size} color={color} />;
});
