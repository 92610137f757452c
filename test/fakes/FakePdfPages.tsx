import { useEffect, useEffectEvent, useState } from 'react';
import { View } from 'react-native';

import type { PdfPagesProps } from '~/components/documents/PdfPages';

/**
 * Replaces the pdf.js web view with one page, `testID` "pdf-page". Its `accessibilityValue.text`
 * is the file's text, which is the HTML when the fake printer wrote the file.
 */
export default function FakePdfPages({ pdfUri, readBase64, onPageChange, onError }: PdfPagesProps) {
  const [page, setPage] = useState<{ uri: string; text: string } | null>(null);

  const loadPage = useEffectEvent((uri: string) =>
    readBase64(uri).then((base64) => {
      setPage({ uri, text: Buffer.from(base64, 'base64').toString('utf8') });
      return onPageChange(1, 1);
    }, onError)
  );
  useEffect(() => {
    if (pdfUri !== null) void loadPage(pdfUri);
  }, [pdfUri]);

  if (page?.uri !== pdfUri) return null;
  return <View testID="pdf-page" accessibilityValue={{ text: page.text }} />;
}
