import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';
import type { ReactNode } from 'react';

import type { ColorName } from '~/constants/theme';
import { usePalette } from '~/hooks/usePalette';

export type IconName = keyof typeof MaterialCommunityIcons.glyphMap;

export const iconFont = MaterialCommunityIcons.font;

type Props = { name: IconName; color?: ColorName; size?: number };

/** Icons are decorative: the control or text beside one carries the label. */
export function Icon({ name, color = 'text', size = 22 }: Props): ReactNode {
  return <MaterialCommunityIcons name={name} size={size} color={usePalette()[color]} aria-hidden />;
}
