import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { Children, Fragment, isValidElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useFontScale } from '@/lib/font-scale';
import { type ColorToken, SIZE, SPACING } from '@/lib/theme';

import { Card, Divider } from './card';
import { Icon, type IconComponent } from './icon';
import { Text } from './text';
import { Touchable, type TouchableProps } from './touchable';

/** At the default text size. */
const MIN_LABEL_WIDTH = 56;

export interface ListRowProps extends Pick<TouchableProps, 'label' | 'role' | 'isSelected' | 'isDisabled'> {
  detail?: string;
  /** Replaces `detail` and is announced. */
  error?: string;
  icon?: IconComponent;
  color?: ColorToken;
  /** Text at the end of the row. */
  value?: string;
  /** Content before the label, such as a swatch. */
  leading?: ReactNode;
  /** Content after the label, such as a stepper. */
  children?: ReactNode;
  /** Makes the whole row a control. Without a `role` it shows a chevron. */
  onPress?: () => void;
}

export function ListRow({
  label,
  detail,
  error,
  icon,
  color,
  value,
  leading,
  children,
  onPress,
  ...props
}: ListRowProps): ReactNode {
  // Yoga stretches a segmented control that outgrows its `minWidth` over the whole row, so it moves below the label.
  const fontScale = useFontScale();
  const canWrap = fontScale > 1 && !onPress;
  const content = (
    <>
      {icon && <Icon icon={icon} color={color} />}
      {leading}
      <View style={[styles.labels, fontScale > 1 && { minWidth: MIN_LABEL_WIDTH * fontScale }]}>
        <Text weight="medium" color={color}>
          {label}
        </Text>
        {error ? (
          <Text role="alert" variant="caption" color="danger">
            {error}
          </Text>
        ) : null}
        {detail && !error ? (
          <Text variant="caption" color="textMuted">
            {detail}
          </Text>
        ) : null}
      </View>
      {children}
      {value ? (
        <Text weight="medium" numberOfLines={1} style={styles.value}>
          {value}
        </Text>
      ) : null}
      {onPress && !props.role && <Icon icon={ChevronRight} size={SIZE.iconSmall} color="textMuted" />}
    </>
  );
  if (!onPress) return <View style={[styles.row, canWrap && styles.wrapping]}>{content}</View>;
  return (
    <Touchable
      {...props}
      label={value ? `${label}: ${value}` : label}
      accessibilityHint={error ?? detail}
      onPress={onPress}
      style={styles.row}
    >
      {content}
    </Touchable>
  );
}

/** A card of rows with a divider between each two. */
export function ListCard({ children }: { children: ReactNode }): ReactNode {
  return (
    <Card style={styles.card}>
      {Children.toArray(children)
        .filter(isValidElement)
        .map((child, index) => (
          <Fragment key={child.key}>
            {index > 0 && <Divider />}
            {child}
          </Fragment>
        ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingVertical: SPACING.tiny, paddingHorizontal: SPACING.gutter },
  row: { minHeight: SIZE.row, flexDirection: 'row', alignItems: 'center', gap: SPACING.gap, paddingVertical: 6 },
  wrapping: { flexWrap: 'wrap', alignContent: 'center', rowGap: SPACING.tiny },
  labels: { flex: 1 },
  value: { flexShrink: 1, maxWidth: '55%' },
});
