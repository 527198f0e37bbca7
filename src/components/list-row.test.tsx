import { render, screen } from '@testing-library/react-native';
import { AccessibilityInfo, Dimensions } from 'react-native';

import { ListRow } from './list-row';

function renderRow(fontScale: number) {
  Dimensions.set({ window: { width: 390, height: 844, scale: 2, fontScale } });
  render(<ListRow label="Theme" />);
}

test('with large text, a control can wrap below its label', () => {
  renderRow(1.5);
  expect(screen.root).toHaveStyle({ flexWrap: 'wrap' });
});

test('at the default text size, a control stays beside its label', () => {
  renderRow(1);
  expect(screen.root).not.toHaveStyle({ flexWrap: 'wrap' });
});

test('a screen reader reads the detail of a pressable row', () => {
  render(<ListRow label="Cover" detail="With the finished piece" onPress={jest.fn()} />);
  expect(screen.getByRole('button')).toHaveProp('accessibilityHint', 'With the finished piece');
});

test('an error is announced', () => {
  render(<ListRow label="Width" error="Enter a whole number." />);
  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith('Enter a whole number.');
});
