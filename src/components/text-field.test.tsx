import { render, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { TextField } from './text-field';

test('only Android needs a translucent selection color', () => {
  render(<TextField label="Name" />);
  const expected = Platform.select({ ios: '#EA6A2A', android: '#EA6A2A66' });
  expect(screen.getByLabelText('Name')).toHaveProp('selectionColor', expected);
});
