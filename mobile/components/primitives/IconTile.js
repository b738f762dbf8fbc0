import { StyleSheet, View } from 'react-native';

import { radii, sizes, tones, useAppTheme } from '../../src/theme';
import AppIcon from './AppIcon';

const IconTile = ({ icon, tone = 'primary' }) => {
  const { colors } = useAppTheme();
  return (
    <View style={[styles.tile, { backgroundColor: colors[tones[tone].container] }]}>
      <AppIcon name={icon} color={tones[tone].content} />
    </View>
  );
};

const styles = StyleSheet.create({
  tile: {
    width: sizes.iconTile,
    height: sizes.iconTile,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.control,
  },
});

export default IconTile;
