import { createCompiler } from '@cahier/richtext/compile';
import { FIGURE_EXAMPLES } from '@cahier/richtext/figures/examples';
import { fireEvent, render, screen } from '@testing-library/react-native';
import { Dimensions, ScrollView } from 'react-native';
import { Path, Text } from 'react-native-svg';
import { ThemeContext, themes } from '../theme';
import { FigureView } from './figure-view';

function propsOf(block) {
  const { blocks, glyphs } = createCompiler()(block).document;
  return { figure: blocks[0].figure, glyphs };
}

const fenced = (kind, ...lines) => propsOf([`\`\`\`${kind}`, ...lines, '```'].join('\n'));
const pathsIn = (colour) =>
  screen.UNSAFE_getAllByType(Path).flatMap(({ props }) => (props.stroke === colour ? props.d : []));

beforeAll(() => Dimensions.set({ window: { width: 320, height: 640, scale: 2, fontScale: 1 } }));

test.each(FIGURE_EXAMPLES)('a $kind is one described image, which fits a small phone', ({ block }) => {
  const props = propsOf(block);
  render(<FigureView {...props} />);
  expect(screen.getByLabelText(props.figure.description)).toHaveProp('accessible', true);
  expect(screen.UNSAFE_queryByType(ScrollView)).toBeNull();
});

test('a wide table scrolls', () => {
  render(
    <FigureView
      {...fenced('signes', 'x : -inf ; 1 ; 2 ; 3 ; 4 ; 5 ; 6 ; +inf', 'signe (x-1)(x-2)(x-3) : - + - + + + +')}
    />,
  );
  expect(screen.UNSAFE_getByType(ScrollView).props.horizontal).toBe(true);
});

test("a slider redraws the curve in the theme's ink, and speaks its values", () => {
  const props = fenced('courbe', 'curseur a de 1 à 3, pas 1, départ 1', 'f(x) = a x', 'affiche f(2), "image"');
  render(
    <ThemeContext value={themes.dark}>
      <FigureView {...props} />
    </ThemeContext>,
  );
  const before = pathsIn(themes.dark.colors.ink);
  fireEvent(screen.getByLabelText('a'), 'valueChange', 2);
  expect(screen.getByLabelText('a')).toHaveAccessibilityValue({ text: 'a = 3 ; image = 6' });
  expect(pathsIn(themes.dark.colors.ink)).toHaveLength(1);
  expect(pathsIn(themes.dark.colors.ink)).not.toEqual(before);
});

test('a blank shows its name, and shows and speaks what the student typed', () => {
  render(<FigureView {...fenced('arbre', 'A : [[a]]', 'B : [[b]]')} blanks={{ a: { text: '0,4', state: 'right' } }} />);
  expect(screen.UNSAFE_getAllByType(Text).map(({ props }) => props.children)).toEqual(['a', '0,4', 'b']);
  expect(screen.getByLabelText(/case a : 0,4/)).toBeOnTheScreen();
});
