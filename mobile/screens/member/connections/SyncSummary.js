import { AppText, Column } from '../../../components';
import { formatDayInline, formatTime } from '../../../src/utils/dates';
import { formatCount } from '../../../src/utils/numbers';

const formatImportedCount = count =>
  count > 0 ? `${formatCount(count, 'value')} imported` : 'No new values';

const SyncSummary = ({ link: { lastSyncAt, lastImportedCount, lastSkippedCount } }) => (
  <Column isFlexible accessible aria-live="polite">
    <AppText variant="captionStrong">
      {lastSyncAt
        ? `Synced ${formatDayInline(lastSyncAt)} ${formatTime(lastSyncAt)}`
        : 'Not synced yet'}
    </AppText>
    <AppText variant="caption" color="textSubtle">
      {lastSyncAt ? formatImportedCount(lastImportedCount) : 'Starts 30 days back'}
    </AppText>
    {lastSkippedCount > 0 && (
      <AppText variant="caption" color="textSubtle">
        {formatCount(lastSkippedCount, 'unlikely value')} skipped
      </AppText>
    )}
  </Column>
);

export default SyncSummary;
