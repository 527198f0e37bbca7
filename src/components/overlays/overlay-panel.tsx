import X from 'lucide-react-native/icons/x';
import { type ReactNode, useEffect, useRef } from 'react';
import { KeyboardAvoidingView, Pressable, ScrollView, StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { scheduleOnRN } from 'react-native-worklets';

import { DURATION_MS, TIMING } from '@/lib/motion';
import { setScreenReaderFocus } from '@/lib/screen-reader';
import { RADIUS, SHADOW, SIZE, SPACING } from '@/lib/theme';
import { useDismissRequest } from '@/lib/use-dismiss-request';

import { IconButton } from '../icon-button';
import { WEB_TAB_INDEX } from '../tab-index';
import { Text } from '../text';
import { createStyles } from '../use-theme';
import { useWindowClass } from '../use-window-class';
import { closeOverlay, type Overlay } from './overlay-store';

const ENTRY_DISTANCE = 48;
const DISMISS_DISTANCE = 80;
const WIDE_SHEET_WIDTH = 480;

export function OverlayPanel({ overlay, isTopmost }: { overlay: Overlay; isTopmost: boolean }): ReactNode {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const { isWide, isShort } = useWindowClass();
  const { id, title, message, presentation, isScrollable = true, hasScrim = true } = overlay;
  const isDocked = presentation === 'sheet' && !isWide;
  const titleRef = useRef<View>(null);
  const entryProgress = useSharedValue(0);
  const dragDistance = useSharedValue(0);
  const closePanel = (): void => closeOverlay(id);
  const dismissPanel = (): void => {
    if (!overlay.confirmDismiss) closePanel();
    else void overlay.confirmDismiss().then((isConfirmed) => isConfirmed && closePanel());
  };

  useDismissRequest(dismissPanel, isTopmost);
  useEffect(() => entryProgress.set(withTiming(1, TIMING.long)), [entryProgress]);

  // The layer below is hidden from screen readers, whose cursor would otherwise be lost. They skip a transparent view.
  useEffect(() => {
    if (!isTopmost) return undefined;
    const timer = setTimeout(() => titleRef.current && setScreenReaderFocus(titleRef.current), DURATION_MS.long);
    return () => clearTimeout(timer);
  }, [isTopmost]);

  const dragGesture = Gesture.Pan()
    .enabled(isDocked)
    .activeOffsetY(SPACING.small)
    .onUpdate((event) => dragDistance.set(Math.max(event.translationY, 0)))
    .onEnd((event) => {
      if (event.translationY > DISMISS_DISTANCE) scheduleOnRN(dismissPanel);
      dragDistance.set(withTiming(0, TIMING.medium));
    });
  const scrimStyle = useAnimatedStyle(() => ({ opacity: entryProgress.get() }));
  const motionStyle = useAnimatedStyle(() => ({
    opacity: entryProgress.get(),
    transform: [{ translateY: (1 - entryProgress.get()) * ENTRY_DISTANCE + dragDistance.get() }],
  }));

  const isFullWidth = overlay.isFullWidth || (isShort && overlay.isWideWhenShort);
  const sheetWidth = isFullWidth ? SIZE.maxContentWidth : WIDE_SHEET_WIDTH;
  const panelStyle = isDocked
    ? styles.docked
    : { maxWidth: presentation === 'sheet' ? sheetWidth : SIZE.maxDialogWidth };
  const contentStyle = [styles.content, isDocked && { paddingBottom: Math.max(insets.bottom, SPACING.card) }];
  const content = overlay.renderContent(closePanel);
  return (
    <>
      {hasScrim && <Animated.View style={[StyleSheet.absoluteFill, styles.scrim, scrimStyle]} />}
      <KeyboardAvoidingView behavior="padding" style={styles.fill}>
        <Pressable accessible={false} tabIndex={-1} onPress={dismissPanel} style={StyleSheet.absoluteFill} />
        <View
          style={[
            isDocked ? styles.dockedFrame : styles.centeredFrame,
            !hasScrim && styles.cornerFrame,
            !isDocked && { marginLeft: insets.left, marginRight: insets.right, marginBottom: insets.bottom },
            { paddingTop: insets.top + SPACING.gutter },
          ]}
        >
          <Animated.View
            role="dialog"
            aria-modal
            aria-label={title}
            onAccessibilityEscape={dismissPanel}
            style={[styles.panel, panelStyle, motionStyle]}
          >
            <GestureDetector gesture={dragGesture}>
              <View collapsable={false} style={styles.header}>
                {isDocked && <View style={styles.dragHandle} />}
                <View ref={titleRef} accessible style={styles.fill}>
                  <Text role="heading" aria-level={2} variant="heading" numberOfLines={3}>
                    {title}
                  </Text>
                </View>
                {presentation === 'sheet' && (
                  <IconButton
                    icon={X}
                    label="Close"
                    color="textMuted"
                    onPress={dismissPanel}
                    style={styles.closeButton}
                  />
                )}
              </View>
            </GestureDetector>
            {message ? (
              <Text color="textMuted" style={styles.message}>
                {message}
              </Text>
            ) : null}
            {isScrollable ? (
              <ScrollView
                tabIndex={WEB_TAB_INDEX}
                keyboardShouldPersistTaps="handled"
                alwaysBounceVertical={false}
                contentContainerStyle={contentStyle}
              >
                {content}
              </ScrollView>
            ) : (
              <View style={[contentStyle, styles.shrinkable]}>{content}</View>
            )}
          </Animated.View>
        </View>
      </KeyboardAvoidingView>
    </>
  );
}

const useStyles = createStyles(({ colors }) => ({
  fill: { flex: 1 },
  shrinkable: { flexShrink: 1 },
  scrim: { backgroundColor: colors.scrim },
  dockedFrame: { flex: 1, justifyContent: 'flex-end', pointerEvents: 'box-none' },
  centeredFrame: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    padding: SPACING.gutter,
    pointerEvents: 'box-none',
  },
  cornerFrame: { alignItems: 'flex-end', justifyContent: 'flex-end' },
  panel: {
    width: '100%',
    flexShrink: 1,
    borderRadius: RADIUS.card,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
    boxShadow: SHADOW.raised,
  },
  docked: { borderBottomLeftRadius: 0, borderBottomRightRadius: 0, borderBottomWidth: 0 },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    padding: SPACING.card,
    paddingTop: SPACING.card + SPACING.tiny,
    paddingBottom: SPACING.small,
  },
  dragHandle: {
    position: 'absolute',
    top: SPACING.small,
    width: 36,
    height: SPACING.tiny,
    borderRadius: RADIUS.round,
    backgroundColor: colors.border,
  },
  closeButton: { marginVertical: -SPACING.small, marginRight: -SPACING.small },
  message: { paddingHorizontal: SPACING.card, paddingBottom: SPACING.gap },
  content: { gap: SPACING.gap, padding: SPACING.card, paddingTop: SPACING.tiny },
}));
