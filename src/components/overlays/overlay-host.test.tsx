import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { AccessibilityInfo, DeviceEventEmitter, Platform, Pressable } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaInsetsContext } from 'react-native-safe-area-context';

import { OverlayHost } from './overlay-host';
import { closeAllOverlays, openSheet } from './overlay-store';
import { showToast } from './toast';

function renderHost(onScreenPress = jest.fn()) {
  render(
    <GestureHandlerRootView>
      <SafeAreaInsetsContext value={{ top: 0, right: 0, bottom: 0, left: 0 }}>
        <OverlayHost>
          <Pressable testID="screen" onPress={onScreenPress} />
        </OverlayHost>
      </SafeAreaInsetsContext>
    </GestureHandlerRootView>,
  );
}

function pressScreen() {
  fireEvent.press(screen.getByTestId('screen', { includeHiddenElements: true }));
}

beforeEach(() => {
  jest.useFakeTimers();
  closeAllOverlays();
});

test('the screen behind a sheet without a scrim takes no touches', () => {
  const onScreenPress = jest.fn();
  renderHost(onScreenPress);
  act(() => openSheet({ title: 'Color', hasScrim: false, renderContent: () => null }));
  pressScreen();
  expect(onScreenPress).not.toHaveBeenCalled();
});

test('the screen takes touches again once the sheet closes', () => {
  const onScreenPress = jest.fn();
  renderHost(onScreenPress);
  act(() => openSheet({ title: 'Color', renderContent: () => null }));
  act(closeAllOverlays);
  pressScreen();
  expect(onScreenPress).toHaveBeenCalled();
});

test('opening a sheet hides an earlier toast', () => {
  renderHost();
  act(() => showToast('Link copied'));
  act(() => openSheet({ title: 'Color', renderContent: () => null }));
  expect(screen.queryByText('Link copied')).not.toBeOnTheScreen();
});

test('toasts move above the keyboard', async () => {
  renderHost();
  const layoutEvent = { persist: jest.fn(), nativeEvent: { layout: { y: 0, height: 800 } } };
  const keyboardEventName = Platform.OS === 'ios' ? 'keyboardWillShow' : 'keyboardDidShow';
  await act(async () => fireEvent(screen.getByTestId('toast-host'), 'layout', layoutEvent));
  await act(async () => DeviceEventEmitter.emit(keyboardEventName, { endCoordinates: { screenY: 500, height: 300 } }));
  // A toast's own margin is 140, which leaves a gap of 16.
  expect(screen.getByTestId('toast-host')).toHaveStyle({ paddingBottom: 176 });
});

test('a screen reader moves to the title of a new sheet', async () => {
  renderHost();
  act(() => openSheet({ title: 'Symmetry', renderContent: () => null }));
  await act(() => jest.runOnlyPendingTimersAsync());
  const [view, eventType] = jest.mocked(AccessibilityInfo.sendAccessibilityEvent).mock.lastCall;
  expect([view.props.children.props.children, eventType]).toEqual(['Symmetry', 'focus']);
});
