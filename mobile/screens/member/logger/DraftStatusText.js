import { AppText } from '../../../components';
import { countDraftSets, isLiveDraft } from '../../../src/domain/workouts/draft';
import { useCurrentTime } from '../../../src/hooks/useCurrentTime';
import { formatClockDuration, formatDay } from '../../../src/utils/dates';
import { formatCount } from '../../../src/utils/numbers';

/** "18:42 · 2 of 6 sets". A past workout shows its day instead of the elapsed time. */
const DraftStatusText = ({ draft, color }) => {
  const elapsedSeconds = Math.max(useCurrentTime(1000) - Date.parse(draft.startedAt), 0) / 1000;
  const { totalCount, completedCount } = countDraftSets(draft);
  const timeText = isLiveDraft(draft)
    ? formatClockDuration(elapsedSeconds)
    : formatDay(draft.startedAt);
  return (
    <AppText variant="caption" color={color} isNumeric numberOfLines={1}>
      {totalCount > 0
        ? `${timeText} · ${completedCount} of ${formatCount(totalCount, 'set')}`
        : timeText}
    </AppText>
  );
};

export default DraftStatusText;
