import { Ionicons } from '@react-native-vector-icons/ionicons/static';

import { useAppTheme } from '../../src/theme';

/** Decorative by default; pass `label` when no adjacent text conveys the icon's meaning. */
const AppIcon = ({ name, size = 20, color = 'textPrimary', label }) => {
  const { colors } = useAppTheme();
  return (
    <Ionicons
      name={name}
      size={size}
      color={colors[color]}
      aria-label={label}
      aria-hidden={!label}
    />
  );
};

export default AppIcon;
