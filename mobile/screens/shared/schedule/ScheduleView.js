import { useState } from 'react';

import {
  IconTile,
  ListRow,
  QueryBoundary,
  RowGroup,
  ScrollContent,
  SectionHeading,
} from '../../../components';
import { formatWeek, splitWeekWorkouts } from '../../../src/domain/coaching/schedule';
import { useSchedule } from '../../../src/hooks/coaching/useSchedule';
import { useToday } from '../../../src/hooks/useToday';
import { useTrainingProgress } from '../../../src/hooks/workouts/useTrainingProgress';
import { formatLongDate } from '../../../src/utils/dates';
import ScheduleCalendar from './ScheduleCalendar';
import ScheduledWorkoutRow from './ScheduledWorkoutRow';

/** A member's calendar and the selected day's week. Without `onSchedule` and `onStart` it is read-only. */
const ScheduleView = ({ memberId, onSchedule, onStart }) => {
  const today = useToday();
  const [chosenDate, setChosenDate] = useState(null);
  const selectedDate = chosenDate ?? today;
  const scheduleQuery = useSchedule(memberId, selectedDate);
  const progressById = useTrainingProgress(memberId).data;
  const openForm = onSchedule && (() => onSchedule(selectedDate));
  const canSchedule = Boolean(onSchedule) && selectedDate >= today;

  const renderWorkout = workout => (
    <ScheduledWorkoutRow
      key={workout.id}
      workout={workout}
      today={today}
      progressById={progressById}
      onStart={onStart}
    />
  );

  const renderWeek = ({ dayWorkouts, otherWorkouts }) => (
    <>
      <RowGroup>
        {dayWorkouts.map(renderWorkout)}
        {dayWorkouts.length === 0 && (
          <ListRow
            leading={
              <IconTile icon="calendar-outline" tone={canSchedule ? 'primary' : 'neutral'} />
            }
            title="Nothing scheduled"
            subtitle={canSchedule && 'Pick a time and we’ll remind you.'}
            onPress={canSchedule && openForm}
          />
        )}
      </RowGroup>
      {otherWorkouts.length > 0 && (
        <>
          <SectionHeading title={formatWeek(selectedDate, today)} />
          <RowGroup>{otherWorkouts.map(renderWorkout)}</RowGroup>
        </>
      )}
    </>
  );

  return (
    <ScrollContent onRefresh={scheduleQuery.refetch}>
      <ScheduleCalendar
        workouts={scheduleQuery.data ?? []}
        selectedDate={selectedDate}
        today={today}
        onSelectDate={setChosenDate}
      />
      <SectionHeading
        title={selectedDate === today ? 'Today' : formatLongDate(selectedDate)}
        action={
          openForm && {
            label: 'Schedule',
            accessibilityLabel: 'Schedule a workout',
            onPress: openForm,
          }
        }
      />
      <QueryBoundary
        isInline
        query={scheduleQuery}
        subject="the schedule"
        skeleton={{ rowCount: 3 }}
      >
        {workouts => renderWeek(splitWeekWorkouts(workouts, selectedDate))}
      </QueryBoundary>
    </ScrollContent>
  );
};

export default ScheduleView;
