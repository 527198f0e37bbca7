import type { ReactNode } from 'react';
import { Image, KeyboardAvoidingView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { SIZE } from '@/lib/theme';

import { createStyles } from '../use-theme';

const PAPER_TEXTURE = require('../../../assets/paper-texture.png');
const MAX_WIDTHS = { form: SIZE.maxFormWidth, wide: SIZE.maxContentWidth, full: undefined };

interface ScreenProps {
  width?: keyof typeof MAX_WIDTHS;
  /** Fills the window behind the content, including the safe areas. */
  background?: ReactNode;
  children: ReactNode;
}

/** The root of every screen: background, top and side safe areas, keyboard avoidance and a centered column. */
export function Screen({ width = 'form', background, children }: ScreenProps): ReactNode {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  return (
    <View style={styles.background}>
      <View aria-hidden style={StyleSheet.absoluteFill}>
        <Image source={PAPER_TEXTURE} resizeMode="repeat" style={styles.texture} />
        {background}
      </View>
      <KeyboardAvoidingView
        behavior="padding"
        style={[styles.safeArea, { paddingTop: insets.top, paddingLeft: insets.left, paddingRight: insets.right }]}
      >
        <View style={[styles.column, { maxWidth: MAX_WIDTHS[width] }]}>{children}</View>
      </KeyboardAvoidingView>
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  background: { flex: 1, backgroundColor: colors.background },
  texture: { width: '100%', height: '100%' },
  safeArea: { flex: 1, alignItems: 'center' },
  column: { flex: 1, width: '100%' },
}));
