import { Image, StyleSheet, View } from 'react-native';

import { radii, sizes, useThemedStyles } from '../../src/theme';
import AppText from './AppText';

const INITIALS_SIZE_RATIO = 0.36;

const getInitials = name => {
  const [first, ...others] = name.trim().split(/\s+/);
  return [first, ...others.slice(-1)]
    .map(word => [...word][0])
    .join('')
    .toUpperCase();
};

/** The user's initials, covered by `imageSource` once it has loaded. */
const UserAvatar = ({ name, imageSource, size = sizes.iconTile }) => {
  const styles = useThemedStyles(createStyles);
  return (
    <View aria-hidden style={[styles.circle, { width: size, height: size }]}>
      <AppText
        variant="section"
        color="primary"
        allowFontScaling={false}
        style={{ fontSize: size * INITIALS_SIZE_RATIO, lineHeight: size }}
      >
        {getInitials(name)}
      </AppText>
      {imageSource && <Image source={imageSource} style={StyleSheet.absoluteFill} />}
    </View>
  );
};

const createStyles = colors =>
  StyleSheet.create({
    circle: {
      alignItems: 'center',
      justifyContent: 'center',
      borderRadius: radii.round,
      backgroundColor: colors.primaryContainer,
      overflow: 'hidden',
    },
  });

export default UserAvatar;
