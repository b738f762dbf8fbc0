import moment from 'moment';
import { StyleSheet } from 'react-native';
import { Calendar } from 'react-native-calendars';

import { AppText, IconButton, Row, SurfaceCard } from '../../../components';
import { spacing, useAppTheme } from '../../../src/theme';
import { toDateKey } from '../../../src/utils/dates';
import CalendarDay from './CalendarDay';

const MONDAY = 1;
const WEEKDAY_INITIALS = ['M', 'T', 'W', 'T', 'F', 'S', 'S'];

const WeekdayHeader = () => (
  <Row gap={null} aria-hidden style={styles.weekdays}>
    {WEEKDAY_INITIALS.map((initial, index) => (
      <AppText
        key={index}
        variant="label"
        color="textSubtle"
        align="center"
        style={styles.flexible}
      >
        {initial}
      </AppText>
    ))}
  </Row>
);

const buildMarkings = (workouts, selectedDate, today) => {
  const markings = {};
  for (const { startsAt, status } of workouts) {
    const dateKey = toDateKey(startsAt);
    markings[dateKey] = { statuses: [...new Set(markings[dateKey]?.statuses).add(status)] };
  }
  markings[today] = { ...markings[today], isToday: true };
  markings[selectedDate] = { ...markings[selectedDate], isSelected: true };
  return markings;
};

/** The month of `selectedDate`, with a dot for each status among a day's `workouts`. */
const ScheduleCalendar = ({ workouts, selectedDate, today, onSelectDate }) => {
  const { colors } = useAppTheme();

  const shiftMonth = monthCount => {
    const firstDay = moment(selectedDate).startOf('month').add(monthCount, 'months');
    onSelectDate(firstDay.isSame(today, 'month') ? today : toDateKey(firstDay));
  };

  return (
    <SurfaceCard style={styles.card}>
      <Row gap="xs" style={styles.header}>
        <AppText variant="section" role="heading" style={styles.flexible}>
          {moment(selectedDate).format('MMMM YYYY')}
        </AppText>
        <IconButton
          icon="chevron-back"
          size={20}
          label="Previous month"
          onPress={() => shiftMonth(-1)}
        />
        <IconButton
          icon="chevron-forward"
          size={20}
          label="Next month"
          onPress={() => shiftMonth(1)}
        />
      </Row>
      <Calendar
        initialDate={toDateKey(moment(selectedDate).startOf('month'))}
        firstDay={MONDAY}
        hideExtraDays
        customHeader={WeekdayHeader}
        dayComponent={CalendarDay}
        markedDates={buildMarkings(workouts, selectedDate, today)}
        onDayPress={({ dateString }) => onSelectDate(dateString)}
        theme={{ calendarBackground: colors.transparent, weekVerticalMargin: 0 }}
      />
    </SurfaceCard>
  );
};

const styles = StyleSheet.create({
  card: { padding: spacing.xs },
  header: { paddingLeft: spacing.md },
  weekdays: { marginBottom: spacing.sm },
  flexible: { flex: 1 },
});

export default ScheduleCalendar;
