import type { ReactNode } from 'react';
import { View } from 'react-native';

import { AppText } from '~/components/common/AppText';
import { RowGroup } from '~/components/common/Card';
import { ChoiceRow } from '~/components/common/ChoiceRow';
import { Screen } from '~/components/common/Screen';
import { ScreenBody } from '~/components/common/ScreenBody';
import { useAction } from '~/hooks/useAction';

type Props<Value> = {
  title: string;
  hint?: string;
  options: { value: Value; label: string }[];
  value: Value;
  onChange(value: Value): Promise<void>;
};

/** A settings page with one choice, which is saved as soon as it is made. */
export function ChoiceScreen<Value extends string>({
  title,
  hint,
  options,
  value,
  onChange,
}: Props<Value>): ReactNode {
  const choose = useAction(onChange);
  return (
    <Screen title={title}>
      <ScreenBody>
        <View role="radiogroup" aria-label={title}>
          <RowGroup>
            {options.map((option) => (
              <ChoiceRow
                key={option.value}
                type="radio"
                label={option.label}
                isChecked={option.value === value}
                onChange={() => choose.run(option.value)}
              />
            ))}
          </RowGroup>
        </View>
        {hint ? (
          <AppText variant="label" color="textMuted">
            {hint}
          </AppText>
        ) : null}
      </ScreenBody>
    </Screen>
  );
}
