import { StyleSheet } from 'react-native';

import AppText from '../primitives/AppText';
import Column from './Column';
import SurfaceCard from './SurfaceCard';

/** `stats` is a list of `{label, value}`. */
const StatStrip = ({ stats }) => (
  <SurfaceCard style={styles.card}>
    {stats.map(({ label, value }) => (
      <Column key={label} align="center" accessible aria-label={`${label}: ${value}`}>
        <AppText variant="heading">{value}</AppText>
        <AppText variant="label" color="textSubtle">
          {label}
        </AppText>
      </Column>
    ))}
  </SurfaceCard>
);

const styles = StyleSheet.create({
  card: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-around' },
});

export default StatStrip;
