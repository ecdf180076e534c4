import type { Glyphs } from '@cahier/richtext/document';
import { FIGURE_WIDTH, type Figure } from '@cahier/richtext/figures/figure';
import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg from 'react-native-svg';
import { useFontScale } from '../font-scale';
import type { Blanks } from '../rich-text/blanks';
import { useLook } from '../rich-text/look';
import { SideScroll } from '../rich-text/side-scroll';
import { spokenAs } from '../rich-text/spoken-as';
import { spokenText } from '../rich-text/words';
import { radius, space } from '../theme';
import { ShapeView } from './shape-view';
import { SliderPanel } from './slider-panel';

/** Pixels per unit. Below the least, labels could not be read, so the figure scrolls instead. */
const LEAST_SCALE = 0.76;
const GREATEST_SCALE = 1.3;
const SCROLLING_SCALE = 0.95;

interface Props {
  figure: Figure;
  glyphs: Glyphs;
  blanks?: Blanks;
}

export function FigureView({ figure, glyphs, blanks }: Props): ReactNode {
  const { left, top, width, height, shapes, slider } = figure;
  const look = useLook({ glyphs }, { blanks });
  const fontScale = useFontScale();
  // A preview or a drill may hand this view another figure, whose slider starts afresh.
  const [moved, setMoved] = useState<{ figure: Figure; position: number }>();
  const position = moved?.figure === figure ? moved.position : (slider?.start ?? 0);

  // Outside a card there is more room than a block can count on. Inside one, `maxWidth` takes it back.
  const room = look.room + 2 * space.lg;
  const scrolls = width * LEAST_SCALE * fontScale > room;
  const scale = scrolls
    ? SCROLLING_SCALE * fontScale
    : Math.min(GREATEST_SCALE * fontScale, room / Math.max(width, FIGURE_WIDTH / fontScale));
  const answers = shapes.flatMap((shape) =>
    shape.type === 'blank' && blanks?.[shape.name]?.text ? [spokenText([shape], blanks)] : [],
  );

  const drawing = (
    <View
      {...spokenAs([figure.description, ...answers].join(' '))}
      style={[{ width: width * scale, aspectRatio: width / height }, !scrolls && styles.fitted]}
    >
      <Svg width="100%" height="100%" viewBox={`${left} ${top} ${width} ${height}`}>
        {shapes.map((shape, index) =>
          (shape.positions?.includes(position) ?? true) ? <ShapeView key={index} shape={shape} look={look} /> : null,
        )}
      </Svg>
    </View>
  );
  return (
    <View style={[styles.paper, { backgroundColor: look.colors.card }]}>
      {scrolls ? <SideScroll>{drawing}</SideScroll> : drawing}
      {slider ? (
        <SliderPanel
          slider={slider}
          glyphs={glyphs}
          position={position}
          onChange={(next) => setMoved({ figure, position: next })}
        />
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  paper: { alignSelf: 'stretch', paddingVertical: space.sm, paddingHorizontal: space.xs, borderRadius: radius.md },
  fitted: { alignSelf: 'center', maxWidth: '100%' },
});
