import { useState } from 'react';

import {
  IconTile,
  ListRow,
  QueryBoundary,
  RowGroup,
  ScrollContent,
  SectionHeading,
} from '../../../components';
import { formatWeek, listWeekWorkouts } from '../../../src/domain/coaching/schedule';
import { useSchedule } from '../../../src/hooks/coaching/useSchedule';
import { useToday } from '../../../src/hooks/useToday';
import { useTrainingProgress } from '../../../src/hooks/workouts/useTrainingProgress';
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

  const renderWeek = workouts => (
    <RowGroup>
      {workouts.map(workout => (
        <ScheduledWorkoutRow
          key={workout.id}
          workout={workout}
          today={today}
          progressById={progressById}
          onStart={onStart}
        />
      ))}
      {workouts.length === 0 && (
        <ListRow
          leading={<IconTile icon="calendar-outline" tone={openForm ? 'primary' : 'neutral'} />}
          title="Nothing scheduled"
          subtitle={
            openForm ? 'Pick a time and we’ll remind you.' : 'This week has no scheduled workouts.'
          }
          onPress={openForm}
        />
      )}
    </RowGroup>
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
        title={formatWeek(selectedDate, today)}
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
        {workouts => renderWeek(listWeekWorkouts(workouts, selectedDate))}
      </QueryBoundary>
    </ScrollContent>
  );
};

export default ScheduleView;
