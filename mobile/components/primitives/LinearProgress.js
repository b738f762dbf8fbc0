import { StyleSheet, View } from 'react-native';

import { radii, useAppTheme } from '../../src/theme';

/** `fraction` is clamped to 0–1. */
const LinearProgress = ({ fraction, label, color = 'primary' }) => {
  const { colors } = useAppTheme();
  const percent = Math.min(Math.max(fraction, 0), 1) * 100;
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={Math.round(percent)}
      style={[styles.track, { backgroundColor: colors.surfaceMuted }]}
    >
      <View style={[styles.track, { width: `${percent}%`, backgroundColor: colors[color] }]} />
    </View>
  );
};

const styles = StyleSheet.create({
  track: { height: 8, borderRadius: radii.round, overflow: 'hidden' },
});

export default LinearProgress;
