import type { Glyphs } from '@cahier/richtext/document';
import type { Readout, Slider } from '@cahier/richtext/figures/figure';
import type { ReactNode } from 'react';
import { StyleSheet, Text, View } from 'react-native';
import { FormulaDrawing } from '../rich-text/formula-drawing';
import { type Look, textStyleOf, useLook } from '../rich-text/look';
import { fonts, space, type } from '../theme';
import { SliderTrack } from './slider-track';

interface Props {
  slider: Slider;
  glyphs: Glyphs;
  position: number;
  onChange: (position: number) => void;
}

/** The values sit above the track, where a thumb does not hide them and their changing width does not move it. */
export function SliderPanel({ slider: { parameter, readouts }, glyphs, position, onChange }: Props): ReactNode {
  const look = useLook({ glyphs }, { size: type.body.fontSize });
  const shown = [parameter, ...readouts];
  return (
    <View style={styles.panel}>
      <View aria-hidden style={styles.readouts}>
        {shown.map((readout, index) => (
          <ReadoutView key={index} readout={readout} position={position} look={look} />
        ))}
      </View>
      <SliderTrack
        label={parameter.speech}
        valueText={shown.map(({ speech, values }) => `${speech} ${values[position]}`).join(' ; ')}
        last={parameter.values.length - 1}
        position={position}
        onChange={onChange}
      />
    </View>
  );
}

function ReadoutView({ readout, position, look }: { readout: Readout; position: number; look: Look }): ReactNode {
  return (
    <View style={styles.readout}>
      {readout.label.map((part, index) =>
        typeof part === 'string' ? (
          <Text key={index} allowFontScaling={false} style={textStyleOf(look)}>
            {part}
          </Text>
        ) : (
          <FormulaDrawing key={index} pieces={part.pieces} look={look} />
        ),
      )}
      <Text allowFontScaling={false} style={[textStyleOf(look), styles.value]}>
        {readout.values[position]}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  panel: { alignSelf: 'center', width: '100%', maxWidth: 420, paddingTop: space.sm, paddingHorizontal: space.md },
  readouts: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between', columnGap: space.md },
  readout: { flexDirection: 'row', alignItems: 'center' },
  value: { marginLeft: space.xs, fontFamily: fonts.semibold, fontVariant: ['tabular-nums'] },
});
