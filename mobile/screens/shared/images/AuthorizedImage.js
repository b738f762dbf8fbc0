import { ActivityIndicator, Image, StyleSheet, View } from 'react-native';

import { AppIcon, AppText, PressableArea } from '../../../components';
import { useImageUri } from '../../../src/hooks/images/useImageUri';
import { spacing, useAppTheme } from '../../../src/theme';

const VARIANTS = {
  tile: { background: 'surfaceMuted', content: 'textSubtle', resizeMode: 'cover' },
  uncropped: { background: 'imageBackdrop', content: 'onHero', resizeMode: 'contain' },
};

/** Shows `image`, an `ImageReference` (see `useImageUri`), in a box that `style` sizes. */
const AuthorizedImage = ({ image, label, variant = 'tile', style }) => {
  const { colors } = useAppTheme();
  const { data: uri, isFetching, refetch } = useImageUri(image);
  const { background, content, resizeMode } = VARIANTS[variant];

  return (
    <View style={[styles.frame, { backgroundColor: colors[background] }, style]}>
      {uri && (
        <Image
          accessible
          aria-label={label}
          source={{ uri }}
          resizeMode={resizeMode}
          style={StyleSheet.absoluteFill}
        />
      )}
      {!uri && isFetching && (
        <ActivityIndicator accessibilityLabel="Loading photo" color={colors[content]} />
      )}
      {!uri && !isFetching && (
        <PressableArea
          label="Photo didn’t load. Retry"
          onPress={() => refetch()}
          style={styles.retryButton}
        >
          <AppIcon name="refresh" size={24} color={content} />
          <AppText variant="caption" color={content} align="center">
            Photo didn’t load
          </AppText>
        </PressableArea>
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  frame: { alignItems: 'center', justifyContent: 'center', overflow: 'hidden' },
  retryButton: { alignItems: 'center', gap: spacing.xs, padding: spacing.sm },
});

export default AuthorizedImage;
