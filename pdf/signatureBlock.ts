import { html, type Html } from './html';
import type { PrintContext } from './printContext';

import { joinParts } from '~/utils/text';

export function renderSignature({
  signature,
  localizer,
  getImageSource,
}: PrintContext): Html | null {
  if (!signature) return null;
  const source = getImageSource(signature.filePath);
  return html`<section class="signature unbroken">
    <h2>${localizer.t(`pdf.signatures.${signature.kind}`)}</h2>
    <div class="ink">${source ? html`<img src="${source}" alt="" />` : null}</div>
    <p>${joinParts([signature.signerName, localizer.formatLongDate(signature.signedAt)])}</p>
  </section>`;
}
