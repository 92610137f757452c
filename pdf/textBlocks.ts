import { html, type Html } from './html';

/** Prints each non-empty line on its own row. */
export function renderLines(lines: string[]): Html[] {
  return lines.filter(Boolean).map((line) => html`<p>${renderText(line)}</p>`);
}

/** Keeps the line breaks that the owner typed. */
export function renderText(text: string): Html {
  return html`<span class="typed">${text.trim()}</span>`;
}

/** Prints nothing when `text` is empty. */
export function renderTextSection(label: string, text: string): Html | null {
  if (text.trim() === '') return null;
  return html`<section>
    <h2>${label}</h2>
    <p>${renderText(text)}</p>
  </section>`;
}
