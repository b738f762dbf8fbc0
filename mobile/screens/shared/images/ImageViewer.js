import { Modal, StatusBar, StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { AppText, Column, IconButton, Row } from '../../../components';
import { spacing, useThemedStyles } from '../../../src/theme';
import AuthorizedImage from './AuthorizedImage';
import PinchZoomArea from './PinchZoomArea';

/** A full-screen view of `image`, visible while mounted. `actions` is a list of `IconButton` props. */
const ImageViewer = ({ image, title, subtitle, actions = [], onClose }) => {
  const styles = useThemedStyles(createStyles);
  const insets = useSafeAreaInsets();

  return (
    <Modal transparent statusBarTranslucent navigationBarTranslucent onRequestClose={onClose}>
      <StatusBar barStyle="light-content" />
      {/* On Android a Modal is outside the app's gesture root. */}
      <GestureHandlerRootView
        style={[styles.viewer, { paddingTop: insets.top, paddingBottom: insets.bottom }]}
      >
        <Row gap="xs" style={styles.header}>
          <IconButton icon="close" label="Close photo" color="onHero" onPress={onClose} />
          <Column isFlexible>
            <AppText variant="section" role="heading" color="onHero" numberOfLines={1}>
              {title}
            </AppText>
            {subtitle ? (
              <AppText variant="caption" color="onHeroSubtle" numberOfLines={1}>
                {subtitle}
              </AppText>
            ) : null}
          </Column>
          {actions.map(action => (
            <IconButton key={action.label} color="onHero" {...action} />
          ))}
        </Row>
        <PinchZoomArea>
          <AuthorizedImage image={image} label={title} variant="uncropped" style={styles.image} />
        </PinchZoomArea>
      </GestureHandlerRootView>
    </Modal>
  );
};

const createStyles = colors =>
  StyleSheet.create({
    viewer: { flex: 1, backgroundColor: colors.imageBackdrop },
    header: { minHeight: 56, paddingHorizontal: spacing.xs },
    image: { flex: 1 },
  });

export default ImageViewer;
