import { ActionButton, AppText, Column, LinearProgress, Row } from '../../../components';
import { useRemainingRestSeconds } from '../../../src/hooks/workouts/useRestTimer';
import { useDraftActions } from '../../../src/hooks/workouts/useWorkoutDraft';
import { formatClockDuration } from '../../../src/utils/dates';

const STEP_SECONDS = 15;

const RestTimerBar = ({ restEndsAt, restSeconds }) => {
  const { adjustRest, endRest } = useDraftActions();
  const remainingSeconds = useRemainingRestSeconds(restEndsAt);
  return (
    <>
      <Row>
        <Column
          isFlexible
          accessible
          role="timer"
          aria-label={`Rest: ${formatClockDuration(remainingSeconds)}`}
        >
          <AppText variant="label" color="textSubtle">
            Rest
          </AppText>
          <AppText variant="title" isNumeric numberOfLines={1} adjustsFontSizeToFit>
            {formatClockDuration(remainingSeconds)}
          </AppText>
        </Column>
        <ActionButton
          isCompact
          variant="tonal"
          label={`−${STEP_SECONDS}`}
          accessibilityLabel={`Rest ${STEP_SECONDS} seconds less`}
          onPress={() => adjustRest(-STEP_SECONDS)}
        />
        <ActionButton
          isCompact
          variant="tonal"
          label={`+${STEP_SECONDS}`}
          accessibilityLabel={`Rest ${STEP_SECONDS} seconds more`}
          onPress={() => adjustRest(STEP_SECONDS)}
        />
        <ActionButton isCompact label="Skip" accessibilityLabel="Skip rest" onPress={endRest} />
      </Row>
      <LinearProgress label="Rest remaining" fraction={remainingSeconds / restSeconds} />
    </>
  );
};

export default RestTimerBar;
