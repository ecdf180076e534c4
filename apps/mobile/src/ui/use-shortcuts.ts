/** Handlers by `KeyboardEvent.key`: `Enter`, `' '`, `'1'`, `ArrowLeft`. */
export type Shortcuts = Partial<Record<string, () => void>>;

/** Phones give an app no key events outside a text field, so shortcuts exist only in the browser. */
export function useShortcuts(_shortcuts: Shortcuts, _enabled = true): void {}
