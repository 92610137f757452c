import { html, type Html } from './html';
import type { PrintContext } from './printContext';
import { renderText } from './textBlocks';

import type { Photo } from '~/types/photo';

const COLUMN_COUNT = 2;

function renderPhoto(photo: Photo, { localizer: { t }, getImageSource }: PrintContext): Html {
  const source = getImageSource(photo.filePath);
  const stage = photo.stage !== 'none' && t(`common.photoStages.${photo.stage}`);
  return html`<figure>
    <div class="frame">
      ${source ? html`<img src="${source}" alt="" />` : t('pdf.photoMissing')}
    </div>
    <figcaption>
      ${stage && html`<span class="stage">${stage}</span>`} ${renderText(photo.caption)}
    </figcaption>
  </figure>`;
}

export function renderPhotoGrid(context: PrintContext): Html[] {
  const { photos, localizer } = context;
  const rowCount = Math.ceil(photos.length / COLUMN_COUNT);
  return Array.from({ length: rowCount }, (_, rowIndex) => {
    const rowPhotos = photos.slice(rowIndex * COLUMN_COUNT, (rowIndex + 1) * COLUMN_COUNT);
    // The heading is inside the first row, so that no page ends with it.
    return html`<section class="photo-row unbroken">
      ${rowIndex === 0 && html`<h2>${localizer.t('pdf.photos')}</h2>`}
      <div class="figures">${rowPhotos.map((photo) => renderPhoto(photo, context))}</div>
    </section>`;
  });
}
