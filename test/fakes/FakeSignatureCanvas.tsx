import { Pressable } from 'react-native';

import type { SignatureCanvasProps } from '~/components/signatures/SignatureCanvas';

/** Replaces the signature_pad web view; a press stands for a stroke. */
export default function FakeSignatureCanvas({ label, onChange }: SignatureCanvasProps) {
  return <Pressable accessibilityLabel={label} onPress={() => onChange(btoa('signature'))} />;
}
