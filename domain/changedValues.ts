// Compares the figures, prices and model numbers of a text with those of its rewrite.

export type ChangedValues = { missing: string[]; added: string[] };

/** `text` is the value as written; `key` is the same for every way to write it. */
type Value = { text: string; key: string; unit?: string };

/** Spellings of each unit. A figure with any other unit matches on its number alone. */
const UNIT_SPELLINGS = [
  ...['$', '€', '£', '%', 'mA', 'A', 'V', 'W', 'kW', 'Ω', 'kΩ', 'MΩ'].map((unit) => [unit]),
  ...['m', 'cm', 'mm', 'kg', 'lb', 'gal', 'L', 'BTU', 'bar', 'ton'].map((unit) => [unit]),
  ['"', '”', '″'],
  ['ft', "'", '’', '′'],
  ['mm²', 'mm2'],
  ['m²', 'm2'],
  ['psi', 'PSI'],
  ['h', 'hr', 'hrs'],
  ['°F', 'ºF', 'F'],
  ['°C', 'ºC'],
  // The micro sign and the Greek letter mu look the same.
  ['\u00b5F', '\u03bcF', 'uF'],
  ['\u00b5A', '\u03bcA', 'uA'],
];
const UNITS_BY_SPELLING = new Map(
  UNIT_SPELLINGS.flatMap((spellings) => spellings.map((spelling) => [spelling, spellings[0]]))
);

const FRACTIONS_BY_GLYPH: Record<string, string> = { '¼': '1/4', '½': '1/2', '¾': '3/4' };

const SPACE = String.raw`[ \u00a0\u202f]`;
const LIST_MARKER = String.raw`^\d{1,2}[.)] `;
// Phone and part numbers. Two hyphenated groups are a range instead.
const DIGIT_GROUPS = String.raw`\d+(?:-\d+){2,}|\(?\d{3}\)?[-. ]\d{3}[-.]\d{4}(?!\d)`;
const FRACTION = String.raw`(?:\d{1,2}[- ](?=\d/(?:2|4|8|16)\b))?\d+(?:/\d+)+|(?:\d{1,2} ?)?[¼½¾]`;
const TIME = String.raw`\d{1,2}:\d\d`;
// A plain space groups digits only where the group cannot be a figure of its own: 12 000, 1 285,00.
const DIGIT_SEPARATOR = String.raw`[.,\u00a0\u202f]| (?=0\d\d(?!\d)|\d{3},\d\d(?!\d))`;
const DECIMAL = String.raw`\d+(?:(?:${DIGIT_SEPARATOR})\d+)*|(?<![^\s($])\.\d+`;
// A hyphen that starts a line is a bullet, and one between two figures is a range.
const SIGN = String.raw`(?<=[^\d\s][ (])[-−]`;
const UNIT = [...UNITS_BY_SPELLING.keys()]
  .sort((first, second) => second.length - first.length)
  .join('|')
  .replace('$', '\\$');
// Digits followed by one capital letter (2B), or by letters and more digits (4TWR50), are a code.
const FIGURE_END = String.raw`${SPACE}?(?<unit>${UNIT})(?![\p{L}\d])|x(?=\d)|(?!\p{L}*\d|[ºª]?[A-Z](?!\p{L}))`;
const FIGURE = String.raw`(?<sign>${SIGN})?(?:(?<currency>[$€£])${SPACE}?)?(?<number>${FRACTION}|${TIME}|${DECIMAL})(?:${FIGURE_END})`;
const WORD = String.raw`[\p{L}\d]+(?:[-\u2011][\p{L}\d]+)*`;

const TOKEN_PATTERN = new RegExp(
  `${LIST_MARKER}|(?<digitGroups>${DIGIT_GROUPS})|${FIGURE}|(?<word>${WORD})`,
  'gmu'
);

/** Reads the last separator as the decimal one, unless it starts a group of three digits. */
function normalizeDecimal(text: string): string {
  const isWholeNumber = /^[1-9]\d{0,2}([.,\s])\d{3}(?:\1\d{3})*$/.test(text);
  const separatorIndex = Math.max(text.lastIndexOf('.'), text.lastIndexOf(','));
  const wholeLength = isWholeNumber || separatorIndex < 0 ? text.length : separatorIndex;
  const wholeDigits = text.slice(0, wholeLength).replace(/\D/g, '').replace(/^0+/, '');
  // The lookbehind keeps the search linear on a long run of zeros.
  const fractionDigits = text.slice(wholeLength + 1).replace(/(?<!0)0+$/, '');
  return `${wholeDigits}.${fractionDigits}`;
}

function normalizeNumber(text: string): string {
  const parts = text.replace(/ ?([¼½¾])/, (_, glyph: string) => ` ${FRACTIONS_BY_GLYPH[glyph]}`);
  if (!/[/:]/.test(parts)) return normalizeDecimal(text);
  return parts
    .trim()
    .replace('-', ' ')
    .replace(/\b0(?=\d)/g, '');
}

function readValue({ 0: text, groups = {} }: RegExpMatchArray): Value | null {
  const { digitGroups, sign, currency, number, unit = '', word } = groups;
  if (digitGroups) return { text, key: normalizeDecimal(digitGroups.replace(/\D/g, '')) };
  if (number) {
    const key = `${sign ? '-' : ''}${normalizeNumber(number)}`;
    return { text: text.replace(/x$/, ''), key, unit: currency ?? UNITS_BY_SPELLING.get(unit) };
  }
  if (!word || !/\d/.test(word)) return null;
  return { text, key: word.replace(/[-\u2011ºª]/g, '').toUpperCase() };
}

function findValues(text: string): Value[] {
  return [...text.matchAll(TOKEN_PATTERN)].flatMap((match) => readValue(match) ?? []);
}

/** A unit counts only if both sides have one, because a rewrite may spell it out or add it. */
function listUnmatchedTexts(values: Value[], otherValues: Value[]): string[] {
  const unitsByKey = new Map<string, Set<string | undefined>>();
  for (const { key, unit } of otherValues) {
    unitsByKey.set(key, (unitsByKey.get(key) ?? new Set()).add(unit));
  }
  const unmatchedValues = values.filter(({ key, unit }) => {
    const units = unitsByKey.get(key);
    return !units || (unit !== undefined && !units.has(unit) && !units.has(undefined));
  });
  return [...new Set(unmatchedValues.map(({ text }) => text))];
}

/** Lists values as they are written, in text order. Names and numbers in words are not compared. */
export function findChangedValues(sourceText: string, resultText: string): ChangedValues {
  const sourceValues = findValues(sourceText);
  const resultValues = findValues(resultText);
  return {
    missing: listUnmatchedTexts(sourceValues, resultValues),
    added: listUnmatchedTexts(resultValues, sourceValues),
  };
}
