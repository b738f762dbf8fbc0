import { useNavigation } from '@react-navigation/native';

import { ActionButton, AppIcon, AppText, Column, PressableArea, Row } from '../../../components';
import { describeNextPersonalBest, describePlanItems } from '../../../src/domain/coaching/plans';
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

export default PlannedWorkout;
