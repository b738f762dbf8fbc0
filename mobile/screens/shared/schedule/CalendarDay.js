import { StyleSheet, View } from 'react-native';

import { AppText, PressableArea } from '../../../components';
import { radii, sizes, tones, useAppTheme } from '../../../src/theme';
import { formatLongDate } from '../../../src/utils/dates';
import { SCHEDULE_STATUSES } from './scheduleStatuses';

const CIRCLE_SIZE = 32;
const DOT_SIZE = 6;
const MAX_DAY_FONT_SCALE = 1.2;

/** The calendar's `dayComponent`. `marking` is `{statuses?, isSelected?, isToday?}`. */
const CalendarDay = ({
  date,
  marking: { statuses = [], isSelected = false, isToday = false } = {},
  onPress,
}) => {
  const { colors } = useAppTheme();
  const unselectedTone = isToday ? tones.primary : { content: 'textPrimary', container: 'surface' };
  const { content, container } = isSelected
    ? { content: 'onPrimary', container: 'primary' }
    : unselectedTone;
  const markers = statuses.map(status => SCHEDULE_STATUSES[status]);

  return (
    <PressableArea
      label={[formatLongDate(date.dateString), ...markers.map(({ label }) => label)].join(', ')}
      aria-selected={isSelected}
      onPress={() => onPress(date)}
      style={styles.day}
    >
      <View style={[styles.circle, { backgroundColor: colors[container] }]}>
        <AppText
          variant={isSelected || isToday ? 'bodyStrong' : 'body'}
          color={content}
          maxFontSizeMultiplier={MAX_DAY_FONT_SCALE}
        >
          {date.day}
        </AppText>
      </View>
      <View style={styles.dots}>
        {markers.map(({ tone }) => (
          <View key={tone} style={[styles.dot, { backgroundColor: colors[tones[tone].content] }]} />
        ))}
      </View>
    </PressableArea>
  );
};

const styles = StyleSheet.create({
  day: { alignSelf: 'stretch', alignItems: 'center', height: sizes.touchTarget, gap: 2 },
  circle: {
    width: CIRCLE_SIZE,
    height: CIRCLE_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.round,
  },
  dots: { flexDirection: 'row', gap: 2 },
  dot: { width: DOT_SIZE, height: DOT_SIZE, borderRadius: radii.round },
});

export default CalendarDay;
