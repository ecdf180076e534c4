import { apportion } from './points.ts';

describe('apportion', () => {
  test('keeps a scheme that already has the expected total', () => {
    expect(apportion(2, [0.25, 1, 0.75])).toEqual([0.25, 1, 0.75]);
  });

  test('scales in quarter points', () => {
    expect(apportion(4.5, [0.5, 2, 0.25, 2.25])).toEqual([0.5, 1.75, 0.25, 2]);
  });

  test('gives a small weight at least one step', () => {
    expect(apportion(1, [100, 1])).toEqual([0.75, 0.25]);
  });

  test('uses steps of 0.05 when there are more weights than quarter points', () => {
    expect(apportion(1, [1, 1, 2, 2, 4])).toEqual([0.1, 0.1, 0.2, 0.2, 0.4]);
  });

  test('gives equal weights equal shares', () => {
    expect(apportion(6, Array(10).fill(1))).toEqual(Array(10).fill(0.6));
  });

  test('gives nothing to a weight of 0', () => {
    expect(apportion(1, [0, 3])).toEqual([0, 1]);
  });

  test('splits evenly when every weight is 0', () => {
    expect(apportion(1, [0, 0])).toEqual([0.5, 0.5]);
  });
});
