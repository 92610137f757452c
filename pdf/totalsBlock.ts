import { html, type Html } from './html';
import type { PrintContext } from './printContext';
import { renderSignature } from './signatureBlock';
import { renderTextSection } from './textBlocks';

import { isPositive } from '~/domain/money';

type RowStyle = 'plain' | 'muted' | 'total' | 'final';

function renderRow(label: string, amount: string, style: RowStyle = 'plain'): Html {
  return html`<div class="totals-row ${style}">
    <div>${label}</div>
    <div class="figure">${amount}</div>
  </div>`;
}

function renderPriceRows({ job, totals, lineItems, profile, localizer }: PrintContext): Html {
  const { t, formatDecimal } = localizer;
  const formatAmount = (amount: string): string => localizer.formatMoney(amount, job.currency);
  const discountLabel =
    job.discountType === 'percent'
      ? t('pdf.labelWithRate', { label: t('pdf.discount'), rate: formatDecimal(job.discountValue) })
      : t('pdf.discount');
  const taxLabel = t('pdf.labelWithRate', {
    label: profile.taxLabel || t('pdf.tax'),
    rate: formatDecimal(job.taxRatePct),
  });
  const hasUntaxedLine = lineItems.some((item) => !item.isTaxable);
  return html`${[
    renderRow(t('pdf.subtotal'), formatAmount(totals.subtotal)),
    isPositive(totals.discount) && renderRow(discountLabel, `−${formatAmount(totals.discount)}`),
    hasUntaxedLine && renderRow(t('pdf.taxableAmount'), formatAmount(totals.taxable), 'muted'),
    renderRow(taxLabel, formatAmount(totals.tax)),
  ]}`;
}

function renderEstimateBalance({ job, totals, localizer: { t, formatMoney } }: PrintContext): Html {
  return html`${[
    renderRow(t('pdf.total'), formatMoney(totals.total, job.currency), 'final'),
    isPositive(job.depositAmount) &&
      renderRow(t('pdf.depositRequested'), formatMoney(job.depositAmount, job.currency)),
  ]}`;
}

function renderInvoiceBalance({ job, totals, payments, localizer }: PrintContext): Html {
  const { t, formatDate } = localizer;
  const formatAmount = (amount: string): string => localizer.formatMoney(amount, job.currency);
  const paymentRows = payments.map(({ paidOn, method, amount }) => {
    const methodName = t(`common.paymentMethods.${method}`).toLowerCase();
    const label = t('pdf.payment', { date: formatDate(paidOn), method: methodName });
    return renderRow(label, `−${formatAmount(amount)}`);
  });
  return html`${[
    renderRow(t('pdf.total'), formatAmount(totals.total), 'total'),
    paymentRows,
    renderRow(t('pdf.amountDue'), formatAmount(totals.amountDue), 'final'),
    isPositive(totals.credit) && renderRow(t('pdf.credit'), formatAmount(totals.credit)),
  ]}`;
}

/** The totals, with the payment instructions, terms and signature beside them. */
export function renderTotalsBlock(context: PrintContext): Html {
  const { kind, profile, localizer } = context;
  return html`<section class="closing">
    <div class="totals unbroken">
      ${renderPriceRows(context)}
      ${kind === 'estimate' ? renderEstimateBalance(context) : renderInvoiceBalance(context)}
    </div>
    <div class="conditions">
      ${renderTextSection(localizer.t('pdf.howToPay'), profile.paymentInstructions)}
      ${renderTextSection(localizer.t('pdf.terms'), profile.terms)} ${renderSignature(context)}
    </div>
  </section>`;
}
