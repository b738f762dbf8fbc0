import { QueryBoundary, SurfaceCard } from '../../../components';
import { useSession } from '../../../src/context/SessionContext';
import { findNextWorkout } from '../../../src/domain/coaching/schedule';
import { useSchedule } from '../../../src/hooks/coaching/useSchedule';
import { useToday } from '../../../src/hooks/useToday';
import PlannedWorkout from './PlannedWorkout';
import SchedulePrompt from './SchedulePrompt';

const NextWorkoutCard = () => {
  const scheduleQuery = useSchedule(useSession().userId);
  const today = useToday();

  return (
    <QueryBoundary
      isInline
      query={scheduleQuery}
      subject="your next workout"
      skeleton={{ cardHeights: [140], rowCount: 0 }}
    >
      {workouts => {
        const workout = findNextWorkout(workouts, today);
        return (
          <SurfaceCard variant="hero">
            {workout ? <PlannedWorkout workout={workout} /> : <SchedulePrompt />}
          </SurfaceCard>
        );
      }}
    </QueryBoundary>
  );
};

export default NextWorkoutCard;
