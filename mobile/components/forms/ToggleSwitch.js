import { Switch } from 'react-native';

import { useAppTheme } from '../../src/theme';

const ToggleSwitch = ({ label, value, isDisabled, onChange }) => {
  const { colors } = useAppTheme();
  return (
    <Switch
      // Unlike View, the native Switch does not translate aria-label.
      accessibilityLabel={label}
      value={value}
      disabled={isDisabled}
      onValueChange={onChange}
      trackColor={{ false: colors.textSubtle, true: colors.primary }}
      thumbColor={colors.onHero}
    />
  );
};

export default ToggleSwitch;
