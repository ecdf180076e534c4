import { wrapPieces } from './wrap-pieces';

const piece = (em) => ({ width: em * 1000, ascent: 0, depth: 0, marks: [] });
const step = (em) => ({ ...piece(em), step: true });

function wrap(pieces, roomEm) {
  const { lines, indent } = wrapPieces(pieces, roomEm * 1000);
  return { lines: lines.map((line) => line.map(({ width }) => width / 1000)), indent: indent / 1000 };
}

test('a chain that fits stays on one line', () => {
  expect(wrap([piece(2), step(6), step(3)], 11)).toEqual({ lines: [[2, 6, 3]], indent: 0 });
});

test('a longer chain puts each step under the first relation', () => {
  expect(wrap([piece(2), step(6), step(3), step(2)], 11)).toEqual({ lines: [[2, 6], [3], [2]], indent: 2 });
});

test('a long left side gets its own line, and a long step wraps', () => {
  expect(wrap([piece(8), step(5), piece(4), piece(3)], 11)).toEqual({ lines: [[8], [5, 4], [3]], indent: 1 });
});

test('no room is spent on an indent when a piece is already too wide', () => {
  expect(wrap([piece(2), step(14)], 11)).toEqual({ lines: [[2], [14]], indent: 0 });
});
