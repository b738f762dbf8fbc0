import { StyleSheet } from 'react-native';

import { sizes } from '../../src/theme';
import AppIcon from './AppIcon';
import PressableArea from './PressableArea';

const IconButton = ({ icon, label, color, size = 24, isDisabled, onPress, style }) => (
  <PressableArea
    label={label}
    isDisabled={isDisabled}
    onPress={() => onPress()}
    style={[styles.button, style]}
  >
    <AppIcon name={icon} size={size} color={color} />
  </PressableArea>
);

const styles = StyleSheet.create({
  button: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
  },
});

export default IconButton;
