import type { ReactElement } from 'react';
import { create } from 'zustand';

import { ModalDialog } from './ModalDialog';

type OpenDialog = {
  title: string;
  text?: string;
  downloads: { file: File; url: string }[];
  close(): void;
};

const useOpenDialog = create<{ dialog: OpenDialog | null }>(() => ({ dialog: null }));

/** Shows what a phone would hand to the system. Resolves when the dialog is closed. */
export async function showSystemDialog({
  files = [],
  ...content
}: Pick<OpenDialog, 'title' | 'text'> & { files?: File[] }): Promise<void> {
  const downloads = files.map((file) => ({ file, url: URL.createObjectURL(file) }));
  await new Promise<void>((close) => {
    useOpenDialog.setState({ dialog: { ...content, downloads, close } });
  });
  useOpenDialog.setState({ dialog: null });
  downloads.forEach(({ url }) => URL.revokeObjectURL(url));
}

export function SystemDialog(): ReactElement | null {
  const { dialog } = useOpenDialog();
  if (!dialog) return null;
  return (
    <ModalDialog title={dialog.title} onClose={dialog.close}>
      {dialog.text !== undefined && <blockquote>{dialog.text}</blockquote>}
      {dialog.downloads.map(({ file, url }) => (
        <p key={url}>
          <a href={url} download={file.name} type={file.type}>
            {file.name}
          </a>{' '}
          ({Math.ceil(file.size / 1000)} kB)
        </p>
      ))}
    </ModalDialog>
  );
}
