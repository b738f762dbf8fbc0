import moment from 'moment';
import { useState } from 'react';
import { StyleSheet } from 'react-native';

import {
  AppIcon,
  AppText,
  DatePickerDialog,
  IconButton,
  PressableArea,
  SurfaceCard,
} from '../../../components';
import { sizes, spacing } from '../../../src/theme';
import { formatDay, formatShortDate, toDateKey } from '../../../src/utils/dates';

/** "Today, 10 Jan" or "Fri, 8 Jan" */
const formatDiaryDate = date => {
  const shortDate = formatShortDate(date);
  const day = formatDay(date);
  return `${day === shortDate ? moment(date).format('ddd') : day}, ${shortDate}`;
};

const DiaryDateBar = ({ date, onChange }) => {
  const [isPickerVisible, setIsPickerVisible] = useState(false);
  const shiftDate = dayCount => onChange(toDateKey(moment(date).add(dayCount, 'days')));

  return (
    <SurfaceCard style={styles.bar}>
      <IconButton
        icon="chevron-back"
        size={20}
        label="Previous day"
        onPress={() => shiftDate(-1)}
      />
      <PressableArea
        label={`Choose a day: ${formatDiaryDate(date)}`}
        onPress={() => setIsPickerVisible(true)}
        style={styles.date}
      >
        <AppIcon name="calendar-outline" size={16} color="textSubtle" />
        <AppText variant="bodyStrong">{formatDiaryDate(date)}</AppText>
      </PressableArea>
      <IconButton icon="chevron-forward" size={20} label="Next day" onPress={() => shiftDate(1)} />
      <DatePickerDialog
        isVisible={isPickerVisible}
        value={date}
        onChange={onChange}
        onClose={() => setIsPickerVisible(false)}
      />
    </SurfaceCard>
  );
};

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    gap: 0,
    padding: 2,
    marginHorizontal: spacing.lg,
    marginBottom: spacing.sm,
  },
  date: {
    flex: 1,
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
  },
});

export default DiaryDateBar;
