import { html, type Html } from './html';
import type { PrintContext } from './printContext';
import { renderLines, renderText } from './textBlocks';

import { getInitials } from '~/utils/initials';
import { joinParts } from '~/utils/text';

function renderLogo({ profile, getImageSource }: PrintContext): Html {
  const source = profile.logoPath && getImageSource(profile.logoPath);
  return source
    ? html`<img class="logo" src="${source}" alt="" />`
    : html`<div class="initials">${getInitials(profile.name)}</div>`;
}

export function renderLetterhead(context: PrintContext): Html {
  const { profile, kind, number } = context;
  const { t } = context.localizer;
  const businessLines = [
    joinParts([
      profile.tradeLine,
      profile.licenseNumber && t('pdf.license', { number: profile.licenseNumber }),
    ]),
    profile.address,
    joinParts([profile.phone, profile.email]),
    profile.taxId && t('pdf.taxId', { number: profile.taxId }),
  ];
  return html`<header>
    ${renderLogo(context)}
    <div class="business">
      <p class="business-name">${profile.name}</p>
      ${renderLines(businessLines)}
    </div>
    <div class="identity">
      <h1>${t(`pdf.titles.${kind}`)}</h1>
      ${number !== null && html`<p class="number">${number}</p>`}
    </div>
  </header>`;
}

export function renderLegalNotice({ profile }: PrintContext): Html | null {
  if (profile.legalNotice === '') return null;
  return html`<section class="legal-notice">${renderText(profile.legalNotice)}</section>`;
}
