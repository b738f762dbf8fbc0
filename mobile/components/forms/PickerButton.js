import { StyleSheet } from 'react-native';

import { spacing } from '../../src/theme';
import AppIcon from '../primitives/AppIcon';
import AppText from '../primitives/AppText';
import IconButton from '../primitives/IconButton';
import PressableArea from '../primitives/PressableArea';
import InputOutline from './InputOutline';

/** Looks like an input and opens a picker. `onClear` adds a button that removes the value. */
const PickerButton = ({ label, icon, valueText, placeholder, isInvalid, onPress, onClear }) => (
  <InputOutline isInvalid={isInvalid}>
    <PressableArea
      label={`${label}: ${valueText ?? placeholder}`}
      onPress={() => onPress()}
      style={styles.button}
    >
      <AppIcon name={icon} size={18} color="textSubtle" />
      <AppText color={valueText ? 'textPrimary' : 'textSubtle'} style={styles.value}>
        {valueText ?? placeholder}
      </AppText>
    </PressableArea>
    {onClear && valueText ? (
      <IconButton
        icon="close-circle"
        size={18}
        color="textSubtle"
        label={`Clear ${label}`}
        onPress={onClear}
        style={styles.clearButton}
      />
    ) : null}
  </InputOutline>
);

const styles = StyleSheet.create({
  button: {
    flex: 1,
    alignSelf: 'stretch',
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
  },
  value: { fontSize: 16 },
  clearButton: { marginRight: -spacing.md },
});

export default PickerButton;
