import Papa from 'papaparse';

/** A decimal string, which is written with the region's separator. Any other string is text. */
export type CsvCell = string | { decimal: string };

/** Without it, Excel reads the file in the system's legacy encoding. */
const BYTE_ORDER_MARK = '\uFEFF';

/** Text that a spreadsheet would run or rewrite; a leading apostrophe keeps it as text. */
const CONVERTIBLE_TEXT_PATTERN = new RegExp(
  [
    /^[=+\-@\t\r]/, // A formula.
    /^0\d+$/, // A postal code or an invoice number that would lose its zeros.
    /^\d{12,}$/, // A phone number that would be shown with an exponent.
    /^\d{1,2}[/-]\d{1,4}([/-]\d{2,4})?$/, // A size, such as 1/2, that would become a date.
  ]
    .map(({ source }) => source)
    .join('|')
);

/** Spreadsheets expect `;` between fields wherever the decimal separator is a comma. */
export function formatCsv(rows: CsvCell[][], decimalSeparator: '.' | ','): string {
  const textRows = rows.map((row) =>
    row.map((cell) =>
      typeof cell === 'string' ? cell : cell.decimal.replace('.', decimalSeparator)
    )
  );
  const csv = Papa.unparse(textRows, {
    delimiter: decimalSeparator === ',' ? ';' : ',',
    escapeFormulae: CONVERTIBLE_TEXT_PATTERN,
    // LibreOffice splits on both separators unless told otherwise.
    quotes: (value: string) => /[,;\t]/.test(value) && !/^\d+,\d+$/.test(value),
  });
  return `${BYTE_ORDER_MARK}${csv}\r\n`;
}
