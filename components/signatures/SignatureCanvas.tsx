'use dom';

import type { DOMProps } from 'expo/dom';
import { useEffect, useEffectEvent, useRef, type ReactElement } from 'react';
import SignaturePad from 'signature_pad';

import { palettes } from '~/constants/theme';

/** Enough for print, whatever the screen's density. */
const PIXEL_RATIO = 3;

export type SignatureCanvasProps = {
  label: string;
  /** Each increase erases the drawing. */
  clearCount: number;
  /** Called after every stroke with the whole drawing. */
  onChange(pngBase64: string): Promise<void>;
  dom?: DOMProps;
};

/** Draws in dark ink on a transparent canvas in both themes, as the signature prints. */
export default function SignatureCanvas({
  label,
  clearCount,
  onChange,
}: SignatureCanvasProps): ReactElement {
  const canvasRef = useRef<HTMLCanvasElement>(null);
  const reportChange = useEffectEvent(onChange);

  useEffect(() => {
    const canvas = canvasRef.current;
    if (!canvas) return undefined;
    const pad = new SignaturePad(canvas, {
      penColor: palettes.light.text,
      minWidth: 1,
      maxWidth: 3,
    });
    pad.addEventListener('endStroke', () => {
      void reportChange(pad.toDataURL('image/png').replace('data:image/png;base64,', ''));
    });
    const observer = new ResizeObserver(() => {
      // Setting the size erases the canvas and resets its scale.
      canvas.width = canvas.clientWidth * PIXEL_RATIO;
      canvas.height = canvas.clientHeight * PIXEL_RATIO;
      canvas.getContext('2d')?.scale(PIXEL_RATIO, PIXEL_RATIO);
      pad.redraw();
    });
    observer.observe(canvas);
    return () => {
      observer.disconnect();
      pad.off();
    };
  }, [clearCount]);

  return (
    <canvas
      ref={canvasRef}
      role="img"
      aria-label={label}
      style={{ position: 'absolute', inset: 0, width: '100%', height: '100%' }}
    />
  );
}
