import { createCompiler } from '@cahier/richtext/compile';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { Dimensions, ScrollView } from 'react-native';
import Svg from 'react-native-svg';
import { headingsOf, LessonView } from './lesson-view';
import { RichText } from './rich-text';

const documentOf = (markdown) => createCompiler()(markdown).document;
const setFontScale = (fontScale) =>
  act(() => Dimensions.set({ window: { width: 320, height: 640, scale: 2, fontScale } }));

beforeEach(() => {
  setFontScale(1);
});

test('a paragraph with formulas and blanks is read as one sentence', () => {
  render(<RichText document={documentOf('Si $x^2 = 4$, alors [[a]].')} blanks={{ a: { text: '2' } }} />);
  expect(screen.getByLabelText('Si x au carré égale 4, alors case a : 2.')).toHaveProp('accessible', true);
});

test.each([1, 2])('at a text size of ×%i, words and formulas grow together and share a baseline', (fontScale) => {
  setFontScale(fontScale);
  render(<RichText document={documentOf('Soit $\\dfrac{x^2}{a}$')} />);
  const { height, viewBox } = screen.UNSAFE_getByType(Svg).props;
  const [, top, , units] = viewBox.split(' ').map(Number);
  const fontSize = 17 * fontScale;

  expect(screen.getByText('Soit')).toHaveStyle({ fontSize });
  expect((1000 * height) / units / fontSize).toBeCloseTo(1.1, 2);
  expect((-top * height) / units - height / 2).toBeCloseTo(0.35 * fontSize, 1);
});

test.each([
  ['an answer', '::: question\nCombien\n::: réponse\nDeux\n:::'],
  ['a proof', '::: démonstration\nDeux\n:::'],
])('%s is hidden until it is asked for', (_name, markdown) => {
  render(<RichText document={documentOf(markdown)} />);
  expect(screen.queryByText('Deux')).toBeNull();
  fireEvent.press(screen.getByRole('button', { expanded: false }));
  expect(screen.getByText('Deux')).toBeVisible();
});

test('a formula that is too wide scrolls, with a cue only while a part is hidden', () => {
  render(<RichText document={documentOf(`$$\\sqrt{${'x + '.repeat(14)} 1}$$`)} />);
  const scroller = screen.UNSAFE_getByType(ScrollView);
  const cue = () => screen.queryByTestId('side-scroll-cue', { includeHiddenElements: true });

  fireEvent(scroller, 'contentSizeChange', 500, 30);
  fireEvent(scroller, 'layout', { nativeEvent: { layout: { width: 288 } } });
  expect(cue()).not.toBeNull();
  fireEvent(scroller, 'layout', { nativeEvent: { layout: { width: 500 } } });
  expect(cue()).toBeNull();
});

test('a missing image gives way to its description', () => {
  render(<RichText document={documentOf('![Un cône](image:abc)')} />);
  expect(screen.getByText('Un cône')).toBeVisible();
});

test('a lesson shows its start at once, and lists headings that are not mounted yet', async () => {
  const document = documentOf(`## Début\n\n${'Texte\n\n'.repeat(12)}### Fin`);
  render(<LessonView document={document} />);
  expect(screen.getAllByRole('heading')).toHaveLength(1);
  expect(headingsOf(document).map(({ title, level }) => [title, level])).toEqual([
    ['Début', 2],
    ['Fin', 3],
  ]);
  expect(await screen.findByText('Fin', {}, { timeout: 20_000 })).toBeVisible();
});
