import type { TextInputProps } from 'react-native';

const VERBATIM = { autoCapitalize: 'none', autoCorrect: false } as const;

const KINDS = {
  text: {},
  multiline: { multiline: true },
  /** Many lines of names, which no keyboard may correct. */
  list: { multiline: true, autoCorrect: false, numberOfLines: 8 },
  name: { autoCapitalize: 'words', autoCorrect: false },
  email: { ...VERBATIM, inputMode: 'email', autoComplete: 'email' },
  login: { ...VERBATIM, inputMode: 'email', autoComplete: 'username' },
  password: { ...VERBATIM, secureTextEntry: true, autoComplete: 'current-password' },
  newPassword: { ...VERBATIM, secureTextEntry: true, autoComplete: 'new-password' },
  code: { autoCapitalize: 'characters', autoCorrect: false, autoComplete: 'off' },
  number: { inputMode: 'numeric' },
  phone: { inputMode: 'tel', autoComplete: 'tel' },
  url: { ...VERBATIM, inputMode: 'url' },
  verbatim: VERBATIM,
} satisfies Record<string, TextInputProps>;

export type FieldKind = keyof typeof KINDS;

/** The keypad and typing aids that suit each kind of text. */
export const FIELD_KINDS: Record<FieldKind, TextInputProps> = KINDS;
