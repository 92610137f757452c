import { palettes } from '~/constants/theme';

const colors = palettes.light;

// Android prints 96 pixels per inch and iOS about 90, so widths are fluid. Borders back every
// tint, for printers without color. The printer sets the page size and margins.
const FONT_FAMILY = "-apple-system, Roboto, Inter, 'Helvetica Neue', Arial, sans-serif";
const FOOTER_STYLE = `font: 11px ${FONT_FAMILY}; color: ${colors.textMuted};`;

export const STYLESHEET = `
@page {
  @bottom-left { ${FOOTER_STYLE} }
  @bottom-right { ${FOOTER_STYLE} white-space: nowrap; }
}
* { box-sizing: border-box; margin: 0; padding: 0; }
html {
  -webkit-text-size-adjust: none;
  -webkit-print-color-adjust: exact;
  print-color-adjust: exact;
}
body {
  color: ${colors.text};
  font: 13px/1.4 ${FONT_FAMILY};
  font-variant-ligatures: none;
  text-rendering: geometricPrecision;
  overflow-wrap: anywhere;
}
section, table { margin-top: 26px; }
h1 { font-size: 28px; line-height: 1.2; letter-spacing: -0.01em; }
h2 {
  margin-bottom: 4px;
  color: ${colors.textMuted};
  font-size: 10.5px;
  font-weight: 600;
  letter-spacing: 0.05em;
  text-transform: uppercase;
  break-after: avoid;
}
p + h2 { margin-top: 11px; }
.typed { white-space: pre-wrap; }
.unbroken { break-inside: avoid; }

header { display: flex; align-items: flex-start; }
.logo { flex: none; max-width: 160px; max-height: 64px; }
.initials {
  flex: none;
  width: 56px;
  border: 1px solid ${colors.accentBorder};
  border-radius: 14px;
  background: ${colors.accent};
  font-size: 20px;
  font-weight: 700;
  line-height: 54px;
  text-align: center;
}
.business { flex: 1; margin: 0 24px 0 12px; color: ${colors.textMuted}; font-size: 12px; }
.business-name { color: ${colors.text}; font-size: 18px; font-weight: 600; line-height: 1.3; }
.identity { max-width: 42%; text-align: right; }
.number { margin-top: 2px; color: ${colors.accentText}; font-weight: 600; }

.overview { display: flex; align-items: flex-start; }
.customer { flex: 1; }
.customer-name { font-size: 15px; font-weight: 600; }
.dates { flex: none; min-width: 136px; margin-left: 24px; }
.dates:last-child { text-align: right; }
.key-amount {
  flex: none;
  min-width: 200px;
  margin-left: 24px;
  padding: 14px 16px;
  border-radius: 16px;
  background: ${colors.accentTint};
  text-align: right;
}
.key-amount .amount { font-size: 28px; font-weight: 700; line-height: 1.2; }
.stamp {
  display: inline-block;
  margin-top: 4px;
  padding: 1px 9px;
  border: 1px solid;
  border-radius: 12px;
  color: ${colors.warning};
  font-size: 12px;
  font-weight: 600;
}
.key-amount.paid { background: ${colors.successTint}; }
.paid .stamp { color: ${colors.success}; }
.legal-notice {
  padding: 10px 14px;
  border: 1px solid ${colors.outline};
  border-radius: 10px;
  font-size: 12pt;
  line-height: 1.3;
}

table { width: 100%; border-spacing: 0; table-layout: fixed; }
th { padding: 6px 0; border-bottom: 1px solid ${colors.text}; font-weight: 400; text-align: left; }
.item { padding: 10px 0; border-bottom: 1px solid ${colors.divider}; }
.columns { display: flex; }
.description { flex: 1; font-weight: 600; }
.long .description { font-weight: 400; }
.detail { color: ${colors.textMuted}; font-size: 12px; font-weight: 400; }
.columns > :not(.description) {
  flex: none;
  margin-left: 14px;
  text-align: right;
  white-space: nowrap;
}
.columns .quantity { width: calc(var(--quantity-length) * 1ch); }
.columns .unitPrice { width: calc(var(--unitPrice-length) * 1ch); }
.columns .amount { width: calc(var(--amount-length) * 1ch); }

.closing::after { content: ''; display: block; clear: both; }
.totals { float: right; width: 44%; }
.conditions { width: 50%; }
.conditions section { margin-top: 0; padding-top: 4px; }
.conditions section + section { margin-top: 10px; }
.totals-row { display: flex; justify-content: space-between; padding: 3px 0; }
.totals-row .figure { flex: none; margin-left: 16px; }
.totals-row.muted { color: ${colors.textMuted}; }
.totals-row.total, .totals-row.final { margin-top: 6px; padding-top: 9px; font-weight: 700; }
.totals-row.total { border-top: 1px solid ${colors.divider}; }
.totals-row.final { border-top: 1px solid ${colors.text}; font-size: 16px; }

.photo-row h2 { margin-bottom: 8px; }
.photo-row + .photo-row { margin-top: 14px; }
.figures { display: flex; justify-content: space-between; }
figure { width: 48.8%; }
.frame {
  display: flex;
  align-items: center;
  justify-content: center;
  height: 236px;
  border-radius: 8px;
  background: ${colors.fill};
  color: ${colors.textMuted};
}
.frame img { max-width: 100%; max-height: 236px; }
figcaption { margin-top: 6px; font-size: 12px; }
.stage {
  margin-right: 3px;
  padding: 0 7px;
  border: 1px solid ${colors.outline};
  border-radius: 10px;
  font-weight: 600;
}

body > .signature { width: 50%; }
.ink { height: 76px; margin-bottom: 5px; border-bottom: 1px solid ${colors.text}; }
.ink img { max-width: 100%; max-height: 74px; }
`;
