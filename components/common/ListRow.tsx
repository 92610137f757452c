import type { ReactNode } from 'react';
import { View } from 'react-native';

import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { IconTile } from './IconTile';
import { Touchable } from './Touchable';

import { useCompactLayout } from '~/hooks/useCompactLayout';

const ROW_CLASSES = 'min-h-[60px] flex-row items-center gap-3 py-2.5';

type Props = {
  title: string;
  subtitle?: string;
  /** The current value, shown at the right, or under the title when the layout is compact. */
  value?: string;
  icon?: IconName;
  /** Replaces the chevron that a pressable row shows. */
  trailing?: ReactNode;
  isDestructive?: boolean;
  onPress?(): void;
};

/** A row of a `RowGroup`. */
export function ListRow({
  title,
  subtitle,
  value,
  icon,
  trailing,
  isDestructive,
  onPress,
}: Props): ReactNode {
  const isCompact = useCompactLayout();
  const chevron = onPress && <Icon name="chevron-right" color="textSecondary" />;
  const content = (
    <>
      {icon && <IconTile icon={icon} isDestructive={isDestructive} />}
      <View className={`flex-1 gap-x-3 ${isCompact ? '' : 'flex-row items-center'}`}>
        <View className={isCompact ? '' : 'flex-1'}>
          <AppText
            variant={subtitle ? 'medium' : 'body'}
            color={isDestructive ? 'danger' : 'text'}
            numberOfLines={3}>
            {title}
          </AppText>
          {subtitle ? (
            <AppText variant="label" color="textMuted">
              {subtitle}
            </AppText>
          ) : null}
        </View>
        {value ? (
          <AppText
            variant="label"
            color="textMuted"
            isTabular
            className={isCompact ? '' : 'max-w-[50%] text-right'}>
            {value}
          </AppText>
        ) : null}
      </View>
      {trailing === undefined ? chevron : trailing}
    </>
  );

  if (!onPress) return <View className={ROW_CLASSES}>{content}</View>;
  return (
    <Touchable
      label={[title, subtitle, value].filter(Boolean).join(', ')}
      onPress={onPress}
      className={ROW_CLASSES}>
      {content}
    </Touchable>
  );
}
