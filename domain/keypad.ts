export type PadKey = '0' | '1' | '2' | '3' | '4' | '5' | '6' | '7' | '8' | '9' | '.' | '-' | 'backspace' | 'clear';

/** Three whole digits and one decimal cover every accepted reading. */
const WELL_FORMED = /^-?\d{0,3}(\.\d?)?$/;

/** The pad's text after a key. Minus toggles at any point, and a key that would make nonsense does nothing. */
export function afterKey(text: string, key: PadKey): string {
  if (key === 'clear') return '';
  if (key === 'backspace') return text.slice(0, -1);
  if (key === '-') return text.startsWith('-') ? text.slice(1) : `-${text}`;
  const next = (text + key).replace(/^(-?)0(?=\d)/, '$1');
  return WELL_FORMED.test(next) ? next : text;
}

const KEYBOARD: Record<string, PadKey> = { '.': '.', ',': '.', '-': '-', Backspace: 'backspace', Delete: 'clear' };

/** The pad key that a hardware keyboard's key stands for. */
export function padKeyFor(keyName: string): PadKey | undefined {
  return /^\d$/.test(keyName) ? (keyName as PadKey) : KEYBOARD[keyName];
}
