// The row under the letterhead: the customer, the dates and the key amount.
import { html, type Html } from './html';
import type { PrintContext } from './printContext';
import { renderLines } from './textBlocks';

import { getAddressLines } from '~/domain/address';
import { isPositive } from '~/domain/money';

function renderCustomer({ job, kind, localizer: { t } }: PrintContext): Html {
  const customer = job.customerSnapshot;
  const serviceAddressLines = getAddressLines(customer);
  const hasBillingAddress = customer.billingAddress !== '';
  const label = hasBillingAddress ? t('pdf.billTo') : t(`pdf.customerLabels.${kind}`);
  const lines = [
    ...(hasBillingAddress ? [customer.billingAddress] : serviceAddressLines),
    customer.phone,
    customer.email,
    customer.taxId && t('pdf.taxId', { number: customer.taxId }),
  ];
  const printsServiceAddress = hasBillingAddress && serviceAddressLines.length > 0;
  return html`<div class="customer">
    <h2>${label}</h2>
    <p class="customer-name">${customer.name}</p>
    ${renderLines(lines)}
    ${
      printsServiceAddress && [
        html`<h2>${t('pdf.serviceAddress')}</h2>`,
        renderLines(serviceAddressLines),
      ]
    }
  </div>`;
}

function renderDates({ kind, job, issueDate, dueDate, localizer }: PrintContext): Html {
  const { t, formatLongDate } = localizer;
  const renderDate = (label: string, date: string | null): Html | false =>
    date !== null &&
    html`<h2>${label}</h2>
      <p>${formatLongDate(date)}</p>`;
  return html`<div class="dates">
    ${renderDate(t('pdf.issued'), issueDate)}
    ${renderDate(t(kind === 'estimate' ? 'pdf.validUntil' : 'pdf.due'), dueDate)}
    ${renderDate(t('pdf.serviceDate'), job.serviceDate)}
    ${kind === 'report' && renderDate(t('pdf.completed'), job.completedAt)}
  </div>`;
}

function renderKeyAmount({ kind, job, totals, localizer: { t, formatMoney } }: PrintContext): Html {
  if (kind === 'estimate') {
    const deposit = formatMoney(job.depositAmount, job.currency);
    return html`<div class="key-amount">
      <h2>${t('pdf.estimatedTotal')}</h2>
      <p class="amount">${formatMoney(totals.total, job.currency)}</p>
      ${isPositive(job.depositAmount) && html`<p>${t('pdf.deposit', { amount: deposit })}</p>`}
    </div>`;
  }
  const status = totals.paymentStatus;
  return html`<div class="key-amount ${status}">
    <h2>${t('pdf.amountDue')}</h2>
    <p class="amount">${formatMoney(totals.amountDue, job.currency)}</p>
    ${status !== 'unpaid' && html`<p class="stamp">${t(`pdf.paymentStatus.${status}`)}</p>`}
  </div>`;
}

export function renderOverview(context: PrintContext): Html {
  return html`<section class="overview">
    ${renderCustomer(context)} ${renderDates(context)}
    ${context.kind !== 'report' && renderKeyAmount(context)}
  </section>`;
}
