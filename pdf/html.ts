/** Markup in which all users' text is already escaped. */
export type Html = { readonly markup: string };

/** `null` and `false` print nothing, so that a part can be conditional. */
type HtmlValue = Html | string | null | false | HtmlValue[];

function escapeText(text: string): string {
  return text.replace(/[&<>"']/g, (character) => `&#${character.charCodeAt(0)};`);
}

function toMarkup(value: HtmlValue): string {
  if (value === null || value === false) return '';
  if (typeof value === 'string') return escapeText(value);
  return Array.isArray(value) ? value.map(toMarkup).join('') : value.markup;
}

/** A template tag that escapes every interpolated string. */
export function html(literals: TemplateStringsArray, ...values: HtmlValue[]): Html {
  return {
    markup: literals.map((literal, index) => literal + toMarkup(values[index] ?? null)).join(''),
  };
}

/** Quotes `text` for a style element, in which HTML entities are not decoded. */
export function toCssString(text: string): string {
  const escapedText = text.replace(
    /["\\<\p{Cc}]/gu,
    (character) => `\\${character.charCodeAt(0).toString(16)} `
  );
  return `"${escapedText}"`;
}
