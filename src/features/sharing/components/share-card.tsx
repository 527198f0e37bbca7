import Copy from 'lucide-react-native/icons/copy';
import Send from 'lucide-react-native/icons/send';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import QRCode from 'react-native-qrcode-svg';

import { Button } from '@/components/button';
import { Card } from '@/components/card';
import { Text } from '@/components/text';
import { createStyles } from '@/components/use-theme';
import { useWindowClass } from '@/components/use-window-class';
import { formatShareCode } from '@/domain/sharing/share-code';
import { RADIUS, SPACING, THEMES } from '@/lib/theme';

import type { Share } from '../own-shares';
import { copyShare, sendShare } from '../share-actions';

const QR_CODE_SIZE = 168;
/** Scanners need dark modules on a light ground, in either theme. */
const QR_COLORS = THEMES.light.colors;

/** An active link or code, ready to be scanned, copied or sent. */
export function ShareCard({ share }: { share: Share }): ReactNode {
  const styles = useStyles();
  const { isShort } = useWindowClass();
  const isCode = share.kind === 'code';
  return (
    <Card style={[styles.column, isShort && styles.row]}>
      <View accessible role="img" aria-label="QR code" style={styles.qrCode}>
        <QRCode value={share.url} size={QR_CODE_SIZE} color={QR_COLORS.text} backgroundColor={QR_COLORS.surface} />
      </View>
      <View style={[styles.column, isShort && styles.fill]}>
        <View style={styles.text}>
          <Text
            selectable
            variant={isCode ? 'title' : 'input'}
            align="center"
            maxFontSizeMultiplier={1.2}
            style={isCode && styles.code}
          >
            {isCode ? formatShareCode(share.code) : share.url}
          </Text>
          <Text variant="caption" color="textMuted" align="center">
            {isCode ? 'They scan it, or type it under “Enter code”.' : 'It opens in the app or in any browser.'}
          </Text>
        </View>
        <View style={styles.buttons}>
          <Button
            variant="secondary"
            icon={Copy}
            label="Copy"
            onPress={() => void copyShare(share)}
            style={styles.button}
          />
          <Button icon={Send} label="Send" onPress={() => void sendShare(share)} style={styles.button} />
        </View>
      </View>
    </Card>
  );
}

const useStyles = createStyles(({ colors }) => ({
  column: { gap: SPACING.gutter },
  row: { flexDirection: 'row', alignItems: 'center' },
  fill: { flex: 1 },
  qrCode: {
    alignSelf: 'center',
    padding: SPACING.card,
    borderRadius: RADIUS.button,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: QR_COLORS.surface,
  },
  text: { gap: SPACING.tiny },
  code: { letterSpacing: 2 },
  buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.small },
  button: { flexGrow: 1 },
}));
