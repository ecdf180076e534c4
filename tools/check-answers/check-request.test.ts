import { checkRequest } from './check-request.ts';

it('judges an answer with its options', () => {
  const line = JSON.stringify({ kind: 'number', expected: '2/3', given: '0,67 m', round: 2, unit: 'm' });
  expect(checkRequest(line)).toEqual({ verdict: 'correct' });
});

it('judges working as handed in', () => {
  const line = JSON.stringify({ kind: 'working', lines: ['ln(x)<0', 'x<1'] });
  expect(checkRequest(line)).toMatchObject({ verdict: 'incorrect', firstWrongLine: 1 });
});

it('says what is wrong with a request', () => {
  expect(checkRequest('{')).toEqual({ error: 'The line is not JSON.' });
  expect(checkRequest('{"kind":"number","given":"1"}')).toEqual({ error: expect.stringContaining('expected') });
});
