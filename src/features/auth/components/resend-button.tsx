import { type ReactNode, useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/button';
import { Text } from '@/components/text';
import type { TouchableProps } from '@/components/touchable';
import { SIZE } from '@/lib/theme';

const TICK_INTERVAL_MS = 1000;

interface ResendButtonProps extends Pick<TouchableProps, 'isBusy' | 'isDisabled' | 'onPress'> {
  /** Milliseconds since the epoch. Also pass it as `key`. */
  resendTime: number;
}

/** Counts down by the clock, because timers stop while the user is in their mail app. */
export function ResendButton({ resendTime, ...props }: ResendButtonProps): ReactNode {
  const [currentTime, setCurrentTime] = useState(Date.now);
  const remainingSeconds = Math.ceil((resendTime - currentTime) / 1000);
  const isWaiting = remainingSeconds > 0;

  useEffect(() => {
    if (!isWaiting) return undefined;
    const timer = setInterval(() => setCurrentTime(Date.now()), TICK_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [isWaiting]);

  if (!isWaiting) return <Button {...props} variant="plain" label="Send a new code" />;
  return (
    <View style={styles.countdown}>
      <Text role="timer" color="textMuted" align="center" style={styles.digits}>
        Send a new code in {remainingSeconds} s
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  countdown: { minHeight: SIZE.target, justifyContent: 'center' },
  digits: { fontVariant: ['tabular-nums'] },
});
