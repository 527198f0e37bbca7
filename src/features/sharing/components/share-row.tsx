import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';

import { ListRow } from '@/components/list-row';
import { requestConfirmation } from '@/components/overlays/dialog';
import { Text } from '@/components/text';
import { Touchable } from '@/components/touchable';
import { useTheme } from '@/components/use-theme';
import { formatShareCode } from '@/domain/sharing/share-code';
import { SIZE } from '@/lib/theme';
import { useIsOnline } from '@/services/services';

import { type Share, useRevokeShares } from '../own-shares';
import { SHARE_KINDS } from '../share-kinds';

const dateFormat = new Intl.DateTimeFormat('en-US', { year: 'numeric', month: 'short', day: 'numeric' });

export function ShareRow({ share }: { share: Share }): ReactNode {
  const { colors } = useTheme();
  const isOnline = useIsOnline();
  const { mutate: revokeShares, isPending } = useRevokeShares();
  const { label, icon } = SHARE_KINDS[share.kind];
  const noun = share.kind === 'email' ? 'invite' : share.kind;

  async function confirmRevocation(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: `Revoke this ${noun}?`,
      message: 'It stops working, and the pattern leaves the Library of anyone who used it. Their duplicates stay.',
      confirmLabel: 'Revoke',
      isDestructive: true,
    });
    if (isConfirmed) revokeShares([share]);
  }

  return (
    <ListRow
      icon={icon}
      label={share.recipientEmail ?? label}
      detail={`${formatShareCode(share.code)} · ${dateFormat.format(new Date(share.createdAt))}`}
    >
      <Touchable
        label={share.recipientEmail ? `Revoke invite for ${share.recipientEmail}` : `Revoke ${noun}`}
        isBusy={isPending}
        isDisabled={!isOnline}
        onPress={() => void confirmRevocation()}
        style={styles.action}
      >
        {isPending ? (
          <ActivityIndicator aria-hidden color={colors.danger} />
        ) : (
          <Text weight="medium" color="danger">
            Revoke
          </Text>
        )}
      </Touchable>
    </ListRow>
  );
}

const styles = StyleSheet.create({
  action: { minWidth: SIZE.target, minHeight: SIZE.target, justifyContent: 'center' },
});
