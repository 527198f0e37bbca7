import CircleAlert from 'lucide-react-native/icons/circle-alert';
import type { ReactNode } from 'react';
import { type StyleProp, View, type ViewStyle } from 'react-native';

import { applyOpacity, RADIUS, SIZE, SPACING } from '@/lib/theme';

import { Button } from './button';
import { Icon, type IconComponent } from './icon';
import { Text } from './text';
import { createStyles, useTheme } from './use-theme';

interface NoticeProps {
  message: string;
  tone?: 'textMuted' | 'info' | 'success' | 'warning' | 'danger';
  icon?: IconComponent;
  action?: { label: string; onPress: () => void };
  style?: StyleProp<ViewStyle>;
}

/** An inline message: offline, a failed request, a reached limit. */
export function Notice({ message, tone = 'textMuted', icon = CircleAlert, action, style }: NoticeProps): ReactNode {
  const styles = useStyles();
  const { colors } = useTheme();
  return (
    <View style={[styles.container, { borderColor: applyOpacity(colors[tone], 0.35) }, style]}>
      <Icon icon={icon} color={tone} />
      <Text role={tone === 'danger' ? 'alert' : 'status'} variant="caption" style={styles.message}>
        {message}
      </Text>
      {action && <Button variant="plain" {...action} />}
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  container: {
    minHeight: SIZE.target,
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: SPACING.gap,
    borderRadius: RADIUS.button,
    borderWidth: 1,
    backgroundColor: colors.surface,
  },
  message: { flex: 1, paddingVertical: SPACING.small, paddingHorizontal: SPACING.gap },
}));
