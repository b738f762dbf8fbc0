import { useNavigation } from '@react-navigation/native';

import {
  ActionButton,
  AppIcon,
  AppText,
  Column,
  PressableArea,
  QueryBoundary,
  Row,
  SurfaceCard,
} from '../../../components';
import { useSession } from '../../../src/context/SessionContext';
import { describeNextPersonalBest, describePlanItems } from '../../../src/domain/coaching/plans';
import { findNextWorkout } from '../../../src/domain/coaching/schedule';
import { useSchedule } from '../../../src/hooks/coaching/useSchedule';
import { useToday } from '../../../src/hooks/useToday';
import { useStartWorkout } from '../../../src/hooks/workouts/useStartWorkout';
import { useTrainingProgress } from '../../../src/hooks/workouts/useTrainingProgress';
import { formatDateTime } from '../../../src/utils/dates';

const MAX_LARGE_TITLE_LENGTH = 12;

const PlannedWorkout = ({ workout }) => {
  const navigation = useNavigation();
  const { startScheduledWorkout } = useStartWorkout();
  const { id, memberId, title, startsAt, items } = workout;
  const progressById = useTrainingProgress(memberId).data;
  const personalBestText = progressById && describeNextPersonalBest(items, progressById);

  return (
    <Column gap="md">
      <Column gap="xs">
        <AppText variant="label" color="onHeroSubtle">
          Next workout · {formatDateTime(startsAt)}
        </AppText>
        <Row>
          <Column isFlexible>
            <PressableArea
              onPress={() => navigation.navigate('ScheduledWorkout', { workoutId: id })}
            >
              <AppText
                variant={title.length > MAX_LARGE_TITLE_LENGTH ? 'heading' : 'title'}
                color="onHero"
                numberOfLines={3}
              >
                {title}
              </AppText>
              <AppText variant="caption" color="onHeroSubtle">
                {describePlanItems(items)}
              </AppText>
            </PressableArea>
          </Column>
          <ActionButton
            isCompact
            variant="onHero"
            icon="play"
            label="Start"
            accessibilityLabel={`Start ${title}`}
            onPress={() => startScheduledWorkout(workout)}
          />
        </Row>
      </Column>
      {personalBestText && (
        <Row>
          <AppIcon name="trophy" size={16} color="personalBestOnHero" />
          <AppText variant="caption" color="onHero">
            {personalBestText}
          </AppText>
        </Row>
      )}
    </Column>
  );
};

const SchedulePrompt = () => {
  const navigation = useNavigation();
  return (
    <Column gap="md">
      <Column gap="xs">
        <AppText variant="label" color="onHeroSubtle">
          Next workout
        </AppText>
        <AppText variant="heading" color="onHero">
          Nothing planned yet
        </AppText>
        <AppText variant="caption" color="onHeroSubtle">
          Put your next visit on the calendar.
        </AppText>
      </Column>
      <ActionButton
        isCompact
        variant="onHero"
        icon="calendar-outline"
        label="Schedule a workout"
        onPress={() => navigation.navigate('ScheduleForm')}
      />
    </Column>
  );
};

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
