import { AppText, ListRow, Row, RowGroup, SyncBadge } from '../../../../components';
import { findLogRecord } from '../../../../src/domain/workouts/exerciseProgress';
import { formatSet } from '../../../../src/domain/workouts/formatting';
import { getLogTitle } from '../../../../src/domain/workouts/logs';
import { computeSetValue } from '../../../../src/domain/workouts/scoring';
import { formatDay } from '../../../../src/utils/dates';
import { formatNumber } from '../../../../src/utils/numbers';
import RecordCountBadge from '../RecordCountBadge';

const formatEstimate = set => {
  const estimate = computeSetValue(set);
  return estimate === null ? '–' : formatNumber(estimate);
};

const PastSetsCard = ({ log, progress, onOpenLog }) => {
  const recordSetId = findLogRecord(progress, log.id)?.set.setId;
  const hasEstimates = progress.metric === 'est1rm';
  const columnHeading = hasEstimates && (
    <AppText variant="label" color="textSubtle">
      Est. 1RM
    </AppText>
  );

  return (
    <RowGroup>
      <ListRow
        title={`${formatDay(log.startedAt)} · ${getLogTitle(log)}`}
        trailing={log.syncStatus ? <SyncBadge syncStatus={log.syncStatus} /> : columnHeading}
        onPress={() => onOpenLog(log.id)}
      />
      {log.sets.map((set, index) => (
        <ListRow
          key={set.id}
          leading={
            <AppText variant="caption" color="textSubtle" isNumeric>
              {index + 1}
            </AppText>
          }
          title={formatSet(set)}
          titleVariant="body"
          trailing={
            <Row gap="md">
              {set.id === recordSetId && <RecordCountBadge />}
              {hasEstimates && (
                <AppText variant="bodyStrong" isNumeric>
                  {formatEstimate(set)}
                </AppText>
              )}
            </Row>
          }
        />
      ))}
    </RowGroup>
  );
};

export default PastSetsCard;
