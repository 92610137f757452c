import { html, type Html } from './html';
import type { PrintContext } from './printContext';
import { renderText } from './textBlocks';

import { calculateLineTotal } from '~/domain/pricing';
import { joinParts } from '~/utils/text';

const NUMBER_COLUMNS = ['quantity', 'unitPrice', 'amount'] as const;
const MIN_COLUMN_LENGTHS = { quantity: 6, unitPrice: 12, amount: 10 };

const ESTIMATED_LINE_LENGTH = 50;
/** About half a page. A longer row continues on the next page, since it may fit on none. */
const MAX_UNBROKEN_LINE_COUNT = 25;

type Row = { description: string; detail: string } & Record<NumberColumn, string>;
type NumberColumn = (typeof NUMBER_COLUMNS)[number];

function estimateLineCount(text: string): number {
  return text
    .split('\n')
    .reduce((sum, line) => sum + Math.max(1, Math.ceil(line.length / ESTIMATED_LINE_LENGTH)), 0);
}

function createRows({ lineItems, job, localizer }: PrintContext): Row[] {
  const { t, formatDecimal, formatMoney } = localizer;
  return lineItems.map((item) => ({
    description: item.description,
    detail: joinParts([
      t(`common.lineItemKinds.${item.kind}`),
      item.isTaxable ? null : t('pdf.notTaxed'),
    ]),
    quantity: formatDecimal(item.quantity),
    unitPrice: formatMoney(item.unitPrice, job.currency),
    amount: formatMoney(calculateLineTotal(item), job.currency),
  }));
}

/** Sizes each number column for its longest value, as custom properties. */
function getColumnWidthStyle(rows: Row[]): string {
  return NUMBER_COLUMNS.map((column) => {
    const length = Math.max(MIN_COLUMN_LENGTHS[column], ...rows.map((row) => row[column].length));
    return `--${column}-length: ${length}`;
  }).join('; ');
}

function renderRow(row: Row): Html {
  const isLong = estimateLineCount(row.description) > MAX_UNBROKEN_LINE_COUNT;
  return html`<tr>
    <td>
      <div class="item ${isLong ? 'long' : 'unbroken'}">
        <div class="columns">
          <div class="description">
            <p>${renderText(row.description)}</p>
            <p class="detail">${row.detail}</p>
          </div>
          ${NUMBER_COLUMNS.map((column) => html`<div class="${column}">${row[column]}</div>`)}
        </div>
      </div>
    </td>
  </tr>`;
}

/**
 * WebKit ignores `break-inside` on table rows, so each line is a block in a single cell. The table
 * remains because Chromium repeats its head on every page.
 */
export function renderLineItemTable(context: PrintContext): Html | null {
  const { t } = context.localizer;
  const rows = createRows(context);
  if (rows.length === 0) return null;
  return html`<table style="${getColumnWidthStyle(rows)}">
    <thead>
      <tr>
        <th>
          <div class="columns">
            <div class="description"><h2>${t('pdf.columns.description')}</h2></div>
            ${NUMBER_COLUMNS.map(
              (column) => html`<div class="${column}"><h2>${t(`pdf.columns.${column}`)}</h2></div>`
            )}
          </div>
        </th>
      </tr>
    </thead>
    <tbody>
      ${rows.map(renderRow)}
    </tbody>
  </table>`;
}
