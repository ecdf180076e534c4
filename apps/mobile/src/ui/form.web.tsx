import type { ReactNode } from 'react';
import type { FormProps } from './form';
import { space } from './theme';

/** A real form, which password managers fill, submit and learn from. */
export function Form({ onSubmit, children }: FormProps): ReactNode {
  return (
    <form
      noValidate
      style={{ display: 'flex', flexDirection: 'column', gap: space.lg }}
      onSubmit={(event) => {
        event.preventDefault();
        onSubmit();
      }}
    >
      {children}
      <input type="submit" hidden />
    </form>
  );
}
