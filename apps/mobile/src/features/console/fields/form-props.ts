export interface FormProps<Form> {
  form: Form;
  onChange: (changes: Partial<Form>) => void;
  /** What to show beside a field that holds `value`. `names` are those that `fieldAt` gives to its lines. */
  errorOf: (value: string, ...names: string[]) => string | undefined;
}
