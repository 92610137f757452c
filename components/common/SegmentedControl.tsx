import type { ReactNode } from 'react';
import { View } from 'react-native';

import { AppText } from './AppText';
import { Touchable } from './Touchable';

import { useCompactLayout } from '~/hooks/useCompactLayout';
import { useServices } from '~/hooks/useServices';

export type Segment<Value> = {
  value: Value;
  label: string;
  count?: number;
  /** Replaces a label that is only a symbol. */
  accessibilityLabel?: string;
};

type Props<Value> = {
  label: string;
  segments: Segment<Value>[];
  value: Value;
  onChange(value: Value): void;
  disabled?: boolean;
};

export function SegmentedControl<Value extends string>({
  label,
  segments,
  value,
  onChange,
  disabled,
}: Props<Value>): ReactNode {
  // A count goes under its label when the two do not fit side by side.
  const layoutClasses = useCompactLayout()
    ? 'items-center'
    : 'flex-row flex-wrap content-center gap-x-1.5';
  const { haptics } = useServices();
  return (
    <View role="radiogroup" aria-label={label} className="flex-row rounded-3xl bg-fill">
      {segments.map((segment) => {
        const isSelected = segment.value === value;
        const segmentLabel = segment.accessibilityLabel ?? segment.label;
        return (
          <Touchable
            key={segment.value}
            role="radio"
            label={segment.count !== undefined ? `${segmentLabel}, ${segment.count}` : segmentLabel}
            aria-checked={isSelected}
            disabled={disabled}
            onPress={() => {
              haptics.playSelection();
              onChange(segment.value);
            }}
            className="shrink grow p-1">
            <View
              className={`grow justify-center rounded-[20px] border px-1.5 ${layoutClasses} ${isSelected ? 'border-divider bg-background' : 'border-transparent'}`}>
              <AppText
                variant="labelStrong"
                color={isSelected ? 'text' : 'textSecondary'}
                maxFontSizeMultiplier={1.3}
                className="text-center">
                {segment.label}
              </AppText>
              {segment.count !== undefined ? (
                <AppText variant="label" color="textMuted" maxFontSizeMultiplier={1.3} isTabular>
                  {segment.count}
                </AppText>
              ) : null}
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}
