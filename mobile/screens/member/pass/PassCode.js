import { StyleSheet, useWindowDimensions, View } from 'react-native';
import QRCode from 'react-native-qrcode-svg';

import { AppIcon, AppText } from '../../../components';
import { spacing, useAppTheme } from '../../../src/theme';

const MAX_CODE_SIZE = 300;
const WINDOW_WIDTH_RATIO = 0.65;
const WINDOW_HEIGHT_RATIO = 0.34;
// Scanners need a blank margin of 4 modules, and the code is 29 modules wide.
const QUIET_ZONE_RATIO = 0.17;

/** The QR code of `passCode`, or its greyed-out state. */
const PassCode = ({ passCode, isValid }) => {
  const { colors } = useAppTheme();
  const { width, height } = useWindowDimensions();
  const size = Math.round(
    Math.min(width * WINDOW_WIDTH_RATIO, height * WINDOW_HEIGHT_RATIO, MAX_CODE_SIZE),
  );
  const backgroundColor = isValid ? colors.qrBackground : colors.surface;

  return (
    <View style={[styles.area, { backgroundColor, paddingVertical: size * QUIET_ZONE_RATIO }]}>
      <View
        accessible
        role="img"
        aria-label={isValid ? 'Pass QR code' : 'Pass QR code, greyed out'}
      >
        <QRCode
          value={passCode}
          size={size}
          color={isValid ? colors.qrForeground : colors.surfaceMuted}
          backgroundColor={backgroundColor}
        />
      </View>
      {!isValid && (
        <View style={[StyleSheet.absoluteFill, styles.area, styles.notice]}>
          <AppIcon name="lock-closed" size={34} />
          <AppText variant="heading" align="center">
            Membership not active
          </AppText>
          <AppText align="center">Please talk to the front desk.</AppText>
        </View>
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  area: { alignItems: 'center', justifyContent: 'center' },
  notice: { gap: spacing.xs, padding: spacing.lg },
});

export default PassCode;
