import { html, toCssString, type Html } from './html';
import { renderLegalNotice, renderLetterhead } from './letterhead';
import { renderLineItemTable } from './lineItemTable';
import { renderOverview } from './overview';
import { renderPhotoGrid } from './photoGrid';
import type { LocalizedContent, PrintContext } from './printContext';
import { renderSignature } from './signatureBlock';
import { STYLESHEET } from './stylesheet';
import { renderText, renderTextSection } from './textBlocks';
import { renderTotalsBlock } from './totalsBlock';

import { hashContent } from '~/domain/contentHash';
import { getTradeLabel } from '~/domain/trades';
import { joinParts } from '~/utils/text';

function renderWork({ job, localizer: { t } }: PrintContext): Html | null {
  const service = joinParts([getTradeLabel(t, job.trade), job.serviceType]);
  if (service === '' && job.workDetails === '') return null;
  return html`<section>
    <h2>${service || t('common.jobFields.workDetails')}</h2>
    <p>${renderText(job.workDetails)}</p>
  </section>`;
}

function renderBody(context: PrintContext): Html {
  const { kind, reportText, localizer } = context;
  const mainSections =
    kind === 'report'
      ? [
          renderTextSection(localizer.t('pdf.workSummary'), reportText),
          renderSignature(context),
          renderPhotoGrid(context),
        ]
      : [renderLineItemTable(context), renderTotalsBlock(context)];
  return html`${[
    renderLetterhead(context),
    renderOverview(context),
    // Before all text of unbounded length, so that it is on page one.
    renderLegalNotice(context),
    renderWork(context),
    mainSections,
  ]}`;
}

/** WebKit prints no page margin boxes, so the footer only repeats what the letterhead says. */
function createFooterRule({ profile, number, localizer: { t } }: PrintContext): string {
  const pageWord = toCssString(`${t('pdf.footer.page')} `);
  const ofWord = toCssString(` ${t('pdf.footer.of')} `);
  return `@page {
    @bottom-left { content: ${toCssString(joinParts([profile.name, number]))}; }
    @bottom-right { content: ${pageWord} counter(page) ${ofWord} counter(pages); }
  }`;
}

export function renderDocumentHtml(context: PrintContext): string {
  const { kind, number, language, localizer } = context;
  const style = { markup: `<style>${STYLESHEET}${createFooterRule(context)}</style>` };
  return html`<!doctype html>
    <html lang="${language}">
      <head>
        <meta charset="utf-8" />
        <title>${joinParts([localizer.t(`pdf.titles.${kind}`), number])}</title>
        ${style}
      </head>
      <body>
        ${renderBody(context)}
      </body>
    </html>`.markup;
}

/** Hashes exactly what is printed. Stored images never change, so their paths stand for them. */
export function hashDocument(content: LocalizedContent): string {
  const { markup } = renderBody({ ...content, getImageSource: (path) => path });
  return hashContent([content.profile.paperSize, markup]);
}
