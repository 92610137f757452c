import type { ReactElement, ReactNode } from 'react';
import { Modal } from 'react-native';

type ModalDialogProps = { title: string; onClose(): void; children: ReactNode };

/** Plain HTML, so that dev tooling is never mistaken for a screen of the app. */
export function ModalDialog({ title, onClose, children }: ModalDialogProps): ReactElement {
  return (
    <Modal transparent aria-label={title} onRequestClose={onClose}>
      <div className="dev-backdrop">
        <div className="dev-dialog">
          <h2>{title}</h2>
          {children}
          <button type="button" onClick={onClose}>
            Close
          </button>
        </div>
      </div>
    </Modal>
  );
}
