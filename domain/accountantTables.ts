import { type CsvCell, formatCsv } from './csv';
import { type DateRange, isInRange } from './dateRange';
import { subtractAmounts } from './money';
import { calculateJobTotals, calculateLineTotal, type JobTotals } from './pricing';

import type { Translate } from '~/locales';
import type backupTranslations from '~/locales/en/backup.json';
import type { CustomerFields } from '~/types/customer';
import type { Job } from '~/types/job';
import type { JobDetails } from '~/types/jobDetails';
import type { JobPayment } from '~/types/jobPayment';
import type { LineItem } from '~/types/lineItem';
import type { Localizer } from '~/utils/localizer';

type Columns<Row> = {
  [Name in keyof typeof backupTranslations.columns]?: (row: Row, t: Translate) => CsvCell;
};

type InvoiceRow = JobDetails & {
  invoice: NonNullable<Job['invoice']>;
  /** Null if the job changed after its invoice: only the PDF then has the issued breakdown. */
  totals: JobTotals | null;
  pdfName: string;
};
type LineItemRow = InvoiceRow & { item: LineItem };
type PaymentRow = { job: Job; payment: JobPayment };

function toDecimalCell(decimal: string | undefined): CsvCell {
  return decimal === undefined ? '' : { decimal };
}

function getChangeNote({ totals }: InvoiceRow, t: Translate): string {
  return totals ? '' : t('backup.export.changedNote');
}

const INVOICE_COLUMNS: Columns<InvoiceRow> = {
  invoiceNumber: ({ invoice }) => invoice.number,
  issueDate: ({ invoice }) => invoice.issueDate,
  dueDate: ({ invoice }) => invoice.dueDate ?? '',
  customer: ({ job }) => job.customerSnapshot.name,
  taxId: ({ job }) => job.customerSnapshot.taxId,
  service: ({ job }) => job.serviceType,
  currency: ({ job }) => job.currency,
  subtotal: ({ totals }) => toDecimalCell(totals?.subtotal),
  discount: ({ totals }) => toDecimalCell(totals?.discount),
  taxable: ({ totals }) => toDecimalCell(totals?.taxable),
  taxRate: ({ job, totals }) => (totals ? toDecimalCell(job.taxRatePct) : ''),
  tax: ({ totals }) => toDecimalCell(totals?.tax),
  total: ({ invoice }) => toDecimalCell(invoice.total),
  paid: ({ job }) => toDecimalCell(job.amountPaid),
  balance: ({ job, invoice }) => toDecimalCell(subtractAmounts(invoice.total, job.amountPaid)),
  pdf: ({ pdfName }) => pdfName,
  note: getChangeNote,
};

const LINE_ITEM_COLUMNS: Columns<LineItemRow> = {
  invoiceNumber: ({ invoice }) => invoice.number,
  issueDate: ({ invoice }) => invoice.issueDate,
  customer: ({ job }) => job.customerSnapshot.name,
  kind: ({ item }, t) => t(`common.lineItemKinds.${item.kind}`),
  description: ({ item }) => item.description,
  quantity: ({ item }) => toDecimalCell(item.quantity),
  unitPrice: ({ item }) => toDecimalCell(item.unitPrice),
  amount: ({ item }) => toDecimalCell(calculateLineTotal(item)),
  currency: ({ job }) => job.currency,
  isTaxable: ({ item }, t) => t(item.isTaxable ? 'backup.export.yes' : 'backup.export.no'),
  note: getChangeNote,
};

const PAYMENT_COLUMNS: Columns<PaymentRow> = {
  paidOn: ({ payment }) => payment.paidOn,
  invoiceNumber: ({ job }) => job.invoice?.number ?? '',
  customer: ({ job }) => job.customerSnapshot.name,
  service: ({ job }) => job.serviceType,
  amount: ({ payment }) => toDecimalCell(payment.amount),
  currency: ({ job }) => job.currency,
  method: ({ payment }, t) => t(`common.paymentMethods.${payment.method}`),
  note: ({ payment }) => payment.note,
};

const CUSTOMER_COLUMNS: Columns<CustomerFields> = {
  customer: ({ name }) => name,
  taxId: ({ taxId }) => taxId,
  street: ({ street }) => street,
  city: ({ city }) => city,
  region: ({ region }) => region,
  postalCode: ({ postalCode }) => postalCode,
  billingAddress: ({ billingAddress }) => billingAddress,
  phone: ({ phone }) => phone,
  email: ({ email }) => email,
};

type ExportInput = {
  jobs: JobDetails[];
  range: DateRange;
  getPdfName(jobId: string): string | undefined;
};

function sortByKey<Row>(rows: Row[], getKey: (row: Row) => string): Row[] {
  const { compare } = new Intl.Collator();
  return rows.sort((first, second) => compare(getKey(first), getKey(second)));
}

function listInvoiceRows({ jobs, range, getPdfName }: ExportInput): InvoiceRow[] {
  const rows = jobs.flatMap((details) => {
    const { id, invoice, total } = details.job;
    if (!invoice || !isInRange(invoice.issueDate, range)) return [];
    const totals = total === invoice.total ? calculateJobTotals(details) : null;
    return { ...details, invoice, totals, pdfName: getPdfName(id) ?? '' };
  });
  return sortByKey(rows, ({ invoice }) => `${invoice.issueDate} ${invoice.number}`);
}

function listPaymentRows({ jobs, range }: ExportInput): PaymentRow[] {
  const rows = jobs.flatMap(({ job, payments }) =>
    payments.filter(({ paidOn }) => isInRange(paidOn, range)).map((payment) => ({ job, payment }))
  );
  return sortByKey(rows, ({ payment }) => payment.paidOn);
}

/** The customers as they were billed: one row per distinct snapshot. */
function listCustomerRows(rows: { job: Job }[]): CustomerFields[] {
  const snapshots = new Map(
    rows.map(({ job: { customerSnapshot } }) => [
      JSON.stringify(Object.entries(customerSnapshot).sort()),
      customerSnapshot,
    ])
  );
  return sortByKey([...snapshots.values()], ({ name }) => name);
}

/** Invoices are selected by issue date and payments by payment date, each on its own. */
export function createAccountantCsvFiles(
  input: ExportInput,
  { t, decimalSeparator }: Localizer
): { files: { name: string; text: string }[]; recordCount: number; changedInvoiceCount: number } {
  function formatTable<Row>(columns: Columns<Row>, rows: Row[]): string {
    const names = Object.keys(columns) as (keyof Columns<Row>)[];
    const cellGetters = Object.values(columns);
    return formatCsv(
      [
        names.map((name) => t(`backup.columns.${name}`)),
        ...rows.map((row) => cellGetters.map((getCell) => getCell(row, t))),
      ],
      decimalSeparator
    );
  }

  const invoices = listInvoiceRows(input);
  const lineItems = invoices.flatMap((row) => row.lineItems.map((item) => ({ ...row, item })));
  const payments = listPaymentRows(input);
  const customers = listCustomerRows([...invoices, ...payments]);
  return {
    files: [
      { name: t('backup.fileNames.invoices'), text: formatTable(INVOICE_COLUMNS, invoices) },
      { name: t('backup.fileNames.lineItems'), text: formatTable(LINE_ITEM_COLUMNS, lineItems) },
      { name: t('backup.fileNames.payments'), text: formatTable(PAYMENT_COLUMNS, payments) },
      { name: t('backup.fileNames.customers'), text: formatTable(CUSTOMER_COLUMNS, customers) },
    ],
    recordCount: invoices.length + payments.length,
    changedInvoiceCount: invoices.filter(({ totals }) => !totals).length,
  };
}
