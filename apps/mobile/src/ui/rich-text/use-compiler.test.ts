import { renderHook, waitFor } from '@testing-library/react-native';
import { useCompiler } from './use-compiler';

test('the compiler loads on demand, and stays the same while its macros do', async () => {
  const { result, rerender } = renderHook(() => useCompiler({ demi: '\\frac12' }));
  expect(result.current.status).toBe('loading');
  await waitFor(() => expect(result.current.status).toBe('ready'), { timeout: 20_000 });
  const { typeset } = result.current;
  rerender({});
  expect(result.current.typeset).toBe(typeset);
  expect(typeset('\\demi').formula.speech).toBe('un demi');
});
