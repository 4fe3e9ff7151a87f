// Text as people type it. A reader gives null for text that it cannot be sure of.

/** `−18`, `-18`, `4,5`, `.5`, `4.` and `5 °C`. */
export function readNumber(text: string): number | null {
  const plain = text
    .normalize('NFKC')
    .replace(/[−–—]/g, '-')
    .trim()
    .replace(/ ?(°|°? ?c)$/i, '')
    .replace(/^([+-]) /, '$1')
    .replace(/,(?=\d{0,2}$)/, '.');
  // Adding zero turns −0 into 0.
  return /^[+-]?(\d+\.?\d*|\.\d+)$/.test(plain) ? Number(plain) + 0 : null;
}

/** `9:00`, `09:00`, `0900`, `9.00`, `9am` and `9` as `09:00`. */
export function readCheckTime(text: string): string | null {
  const match = /^(\d{1,2})(?:[:.h]?([0-5]\d))?\s*(?:([ap])\.?m\.?)?$/.exec(
    text.normalize('NFKC').trim().toLowerCase(),
  );
  if (!match) return null;
  const [, hourText, minutes = '00', half] = match;
  const typedHour = Number(hourText);
  if (half ? typedHour < 1 || typedHour > 12 : typedHour > 23) return null;
  const hour = half ? (typedHour % 12) + (half === 'p' ? 12 : 0) : typedHour;
  return `${String(hour).padStart(2, '0')}:${minutes}`;
}

/** Splits a typed list of times at commas, semicolons and spaces, keeping `9 am` whole. */
export function splitCheckTimes(text: string): string[] {
  return text
    .replace(/\s+(?=[ap]\.?m)/gi, '')
    .split(/[\s,;]+/)
    .filter(Boolean);
}

function folded(text: string): string {
  return text
    .normalize('NFKD')
    .replace(/[\u0300-\u036f'’]/g, '')
    .toLowerCase();
}

/** Finds a name that has every typed word in it, whatever the case, accents and punctuation. */
export function searchFor(typed: string): (name: string) => boolean {
  const words = folded(typed).split(/[\s_/,.-]+/);
  return (name) => {
    const known = folded(name);
    return words.every((word) => known.includes(word));
  };
}
