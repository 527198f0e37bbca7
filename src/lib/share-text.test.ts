import { Share } from 'react-native';

import { shareText } from './share-text';

test('the text goes to the share sheet as its message', async () => {
  const share = jest.spyOn(Share, 'share').mockResolvedValue({ action: Share.sharedAction });
  await shareText('Beads for Cuff');
  expect(share).toHaveBeenCalledWith({ message: 'Beads for Cuff' });
});

test.each([
  [Share.sharedAction, 'shared'],
  [Share.dismissedAction, 'cancelled'],
])('%s resolves to %s', async (action, expected) => {
  jest.spyOn(Share, 'share').mockResolvedValue({ action });
  expect(await shareText('Beads')).toBe(expected);
});
