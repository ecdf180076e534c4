import { insertSnippet, type Selection, type Snippet } from '@cahier/core/authoring/snippets';
import { createContext, type RefObject, use, useEffect, useImperativeHandle, useRef, useState } from 'react';
import type { TextInput, TextInputProps } from 'react-native';

type Field = RefObject<((snippet: Snippet) => void) | null>;

/** Links a form's buttons to its fields: a snippet goes to the one last written in, or else to the first. */
export interface Insertion {
  insert: (snippet: Snippet) => void;
  /** Returns the way to withdraw the field. */
  offer: (field: Field) => () => void;
  aimAt: (field: Field) => void;
}

export function createInsertion(): Insertion {
  let fields: Field[] = [];
  const without = (field: Field) => fields.filter((other) => other !== field);
  return {
    insert: (snippet) => fields[0]?.current?.(snippet),
    offer(field) {
      fields = [...fields, field];
      return () => {
        fields = without(field);
      };
    },
    aimAt(field) {
      fields = [field, ...without(field)];
    },
  };
}

export const InsertionContext = createContext<Insertion | undefined>(undefined);

/** The props of an input that takes snippets at its caret. */
export function useInsertable(
  value: string,
  onChange: (value: string) => void,
): TextInputProps & { ref: RefObject<TextInput | null> } {
  const insertion = use(InsertionContext);
  const ref = useRef<TextInput>(null);
  const caret = useRef<Selection>(undefined);
  // Set only just after an insertion: the rest of the time the input moves its own caret.
  const [selection, setSelection] = useState<Selection>();

  const field: Field = useRef(null);
  useImperativeHandle(field, () => (snippet: Snippet) => {
    const inserted = insertSnippet(value, caret.current ?? { start: value.length, end: value.length }, snippet);
    ref.current?.focus();
    caret.current = inserted.selection;
    onChange(inserted.text);
    setSelection(inserted.selection);
  });
  useEffect(() => insertion?.offer(field), [insertion]);

  return {
    ref,
    value,
    selection,
    multiline: true,
    autoCapitalize: 'none',
    autoCorrect: false,
    onFocus: () => insertion?.aimAt(field),
    onChangeText(text) {
      setSelection(undefined);
      onChange(text);
    },
    onSelectionChange({ nativeEvent }) {
      caret.current = nativeEvent.selection;
      setSelection(undefined);
    },
  };
}
