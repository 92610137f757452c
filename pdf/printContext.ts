import type { DocumentContent } from '~/domain/documentContent';
import type { Localizer } from '~/utils/localizer';

/** `localizer` has the document's language, which can differ from the interface's. */
export type LocalizedContent = DocumentContent & { localizer: Localizer };

export type PrintContext = LocalizedContent & {
  /** Returns the `src` of the stored image at `path`, or undefined if its file is missing. */
  getImageSource(path: string): string | undefined;
};
