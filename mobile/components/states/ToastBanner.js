import { useEffect } from 'react';
import { AccessibilityInfo, Animated, StyleSheet, View } from 'react-native';

import { radii, sizes, spacing, useThemedStyles } from '../../src/theme';
import Column from '../layout/Column';
import { useSlideIn } from '../layout/useSlideIn';
import AppIcon from '../primitives/AppIcon';
import AppText from '../primitives/AppText';
import IconTile from '../primitives/IconTile';
import LinkButton from '../primitives/LinkButton';
import PressableArea from '../primitives/PressableArea';

const ICONS = { success: 'checkmark', danger: 'alert-circle', primary: 'information-circle' };
const ENTRY_OFFSET = -80;

const ToastBanner = ({ toast, onDismiss }) => {
  const { title, message, tone = 'success', icon = ICONS[tone], action, onPress } = toast;
  const styles = useThemedStyles(createStyles);
  const slideStyle = useSlideIn(ENTRY_OFFSET);
  const label = message ? `${title} ${message}` : title;

  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(label);
  }, [label]);

  const dismissAndRun = callback => {
    onDismiss();
    callback?.();
  };

  return (
    <Animated.View style={[styles.toast, slideStyle]}>
      <PressableArea label={label} onPress={() => dismissAndRun(onPress)} style={styles.content}>
        {tone === 'personalBest' ? (
          <View style={styles.trophy}>
            <AppIcon name="trophy" size={22} color="toastSurface" />
          </View>
        ) : (
          <IconTile icon={icon} tone={tone} />
        )}
        <Column isFlexible>
          <AppText variant="bodyStrong" color="onHero" numberOfLines={2}>
            {title}
          </AppText>
          {message ? (
            <AppText variant="caption" color="onHeroSubtle" numberOfLines={3}>
              {message}
            </AppText>
          ) : null}
        </Column>
        {onPress && <AppIcon name="chevron-forward" size={18} color="onHero" />}
      </PressableArea>
      {action && (
        <LinkButton
          label={action.label}
          color="onHeroSubtle"
          onPress={() => dismissAndRun(action.onPress)}
          style={styles.action}
        />
      )}
    </Animated.View>
  );
};

const createStyles = colors =>
  StyleSheet.create({
    toast: {
      flexDirection: 'row',
      borderWidth: 1,
      borderColor: colors.toastBorder,
      borderRadius: radii.hero,
      backgroundColor: colors.toastSurface,
      boxShadow: `0 10px 24px ${colors.shadow}`,
    },
    content: {
      flex: 1,
      flexDirection: 'row',
      alignItems: 'center',
      gap: spacing.md,
      padding: spacing.md,
    },
    trophy: {
      width: sizes.iconTile,
      height: sizes.iconTile,
      alignItems: 'center',
      justifyContent: 'center',
      borderRadius: radii.control,
      backgroundColor: colors.personalBestOnHero,
    },
    action: { paddingHorizontal: spacing.lg },
  });

export default ToastBanner;
