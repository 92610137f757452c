import { useWindowDimensions } from 'react-native';

const MIN_ROW_WIDTH = 350;

/** True on a narrow phone or with large text, where side-by-side controls have to stack. */
export function useCompactLayout(): boolean {
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale < MIN_ROW_WIDTH;
}
