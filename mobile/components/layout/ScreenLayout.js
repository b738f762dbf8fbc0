import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { useContext } from 'react';
import { KeyboardAvoidingView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { spacing, useThemedStyles } from '../../src/theme';
import OfflineBanner from '../states/OfflineBanner';

/**
 * The frame of every screen: safe areas, keyboard avoidance, the offline banner and an optional
 * pinned `footer`. `offlineMessage` replaces the banner's text.
 */
const ScreenLayout = ({ header, footer, offlineMessage, children }) => {
  const styles = useThemedStyles(createStyles);
  const insets = useSafeAreaInsets();
  const hasTabBar = useContext(BottomTabBarHeightContext) !== undefined;
  const bottomInset = hasTabBar ? 0 : insets.bottom;

  return (
    <KeyboardAvoidingView
      behavior="padding"
      // The open keyboard covers the bottom inset, so that part needs no extra padding.
      keyboardVerticalOffset={-bottomInset}
      style={[styles.screen, { paddingTop: insets.top }]}
    >
      {header}
      <OfflineBanner message={offlineMessage} />
      <View style={styles.body}>{children}</View>
      {footer && <View style={styles.footer}>{footer}</View>}
      <View style={[footer && styles.footerInset, { height: bottomInset }]} />
    </KeyboardAvoidingView>
  );
};

const createStyles = colors =>
  StyleSheet.create({
    screen: { flex: 1, backgroundColor: colors.background },
    body: { flex: 1 },
    footer: {
      gap: spacing.sm,
      paddingHorizontal: spacing.lg,
      paddingVertical: spacing.md,
      borderTopWidth: 1,
      borderTopColor: colors.border,
      backgroundColor: colors.surface,
    },
    footerInset: { backgroundColor: colors.surface },
  });

export default ScreenLayout;
