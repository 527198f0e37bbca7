import { Share } from 'react-native';

export type ShareTextResult = 'shared' | 'copied' | 'cancelled';

/** Opens the share sheet. Android reports no dismissal, so there the result is always `shared`. */
export async function shareText(text: string): Promise<ShareTextResult> {
  const { action } = await Share.share({ message: text });
  return action === Share.dismissedAction ? 'cancelled' : 'shared';
}
