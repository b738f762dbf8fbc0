import { Pressable, StyleSheet } from 'react-native';

/** The base of every control: a role, pressed feedback and a disabled appearance. */
const PressableArea = ({
  role = 'button',
  label,
  isDisabled = false,
  style,
  ...pressableProps
}) => (
  <Pressable
    role={role}
    aria-label={label}
    disabled={isDisabled}
    style={({ pressed }) => [style, pressed && styles.pressed, isDisabled && styles.disabled]}
    {...pressableProps}
  />
);

const styles = StyleSheet.create({
  pressed: { opacity: 0.6 },
  disabled: { opacity: 0.5 },
});

export default PressableArea;
