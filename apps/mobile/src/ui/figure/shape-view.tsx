import type { Shape } from '@cahier/richtext/figures/figure';
import { formulaPath } from '@cahier/richtext/formula-path';
import { memo, type ReactNode } from 'react';
import { G, Path, Text } from 'react-native-svg';
import type { Look } from '../rich-text/look';
import { fonts } from '../theme';
import { BlankDrawing } from './blank-drawing';
import { formulaTransform, outlineProps, pathProps, textProps } from './shape-props';

/** Memoised, so that moving a slider redraws only the shapes that it changes. */
export const ShapeView = memo(function ShapeView({ shape, look }: { shape: Shape; look: Look }): ReactNode {
  switch (shape.type) {
    case 'path':
      return <Path {...pathProps(shape, look.colors)} />;
    case 'formula':
      return (
        <G transform={formulaTransform(shape)}>
          {outlineProps(formulaPath(shape, look.glyphs), shape.colour, look.colors).map((props, index) => (
            <Path key={index} {...props} />
          ))}
        </G>
      );
    case 'blank':
      return <BlankDrawing box={shape} look={look} />;
    case 'text':
      return (
        <Text {...textProps(shape, look.colors)} fontFamily={fonts.regular}>
          {shape.text}
        </Text>
      );
  }
});
