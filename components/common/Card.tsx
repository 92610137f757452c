import { Children, type ReactNode } from 'react';
import { View, type ViewProps } from 'react-native';
import { Divider } from 'react-native-paper';

export function Card({
  isTinted,
  className = '',
  ...viewProps
}: ViewProps & { isTinted?: boolean }): ReactNode {
  return (
    <View
      className={`gap-3 rounded-2xl p-4 ${isTinted ? 'bg-accentTint' : 'bg-card'} ${className}`}
      {...viewProps}
    />
  );
}

/** A card of rows with dividers between them. */
export function RowGroup({ children }: { children: ReactNode }): ReactNode {
  return (
    <View className="rounded-2xl bg-card px-4 py-1">
      {Children.map(Children.toArray(children), (row, index) => (
        <>
          {index > 0 && <Divider bold />}
          {row}
        </>
      ))}
    </View>
  );
}
