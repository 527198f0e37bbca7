import { fireEvent, render, screen } from '@testing-library/react-native';

import { Stepper } from './stepper';

function renderStepper(value = 10) {
  const onChange = jest.fn();
  render(<Stepper label="Width" min={1} max={500} value={value} onChange={onChange} />);
  return onChange;
}

test('the plus button adds one', () => {
  const onChange = renderStepper();
  fireEvent.press(screen.getByRole('button', { name: 'Increase width' }));
  expect(onChange).toHaveBeenCalledWith(11);
});

test('the minus button is disabled at the minimum', () => {
  renderStepper(1);
  expect(screen.getByRole('button', { name: 'Decrease width' })).toBeDisabled();
});

test.each(['60', ' 60 ', '060'])('typing "%s" gives 60', (text) => {
  const onChange = renderStepper();
  fireEvent.changeText(screen.getByLabelText('Width'), text);
  expect(onChange).toHaveBeenCalledWith(60);
});

test.each(['0', '501', '2.5', 'ten'])('typing "%s" shows the range', (text) => {
  renderStepper();
  fireEvent.changeText(screen.getByLabelText('Width'), text);
  expect(screen.getByRole('alert')).toHaveTextContent('From 1 to 500');
});
