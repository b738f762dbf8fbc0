import { AppText, IconTile, ListRow, RowGroup } from '../../../../components';
import { computeRepRecords } from '../../../../src/domain/workouts/exerciseProgress';
import { formatDay, formatDayInline } from '../../../../src/utils/dates';
import { formatCount, formatNumber } from '../../../../src/utils/numbers';

const formatLoad = ({ weightKg }) =>
  weightKg > 0 ? `${formatNumber(weightKg, 2)} kg` : 'Bodyweight';

/** The most reps in one set, and the heaviest weight for each of 1–12 reps. */
const RepRecords = ({ points, onOpenLog }) => {
  const { mostRepsSet, rows } = computeRepRecords(points);
  return (
    <>
      <RowGroup>
        <ListRow
          leading={<IconTile icon="repeat" />}
          title="Most reps"
          subtitle={`${formatLoad(mostRepsSet)} · ${formatDayInline(mostRepsSet.startedAt)}`}
          trailing={<AppText variant="section">{formatCount(mostRepsSet.reps, 'rep')}</AppText>}
          onPress={() => onOpenLog(mostRepsSet.logId)}
        />
      </RowGroup>
      <RowGroup>
        {rows.map(({ reps, set }) => (
          <ListRow
            key={reps}
            title={formatCount(reps, 'rep')}
            titleColor={set ? 'textPrimary' : 'textSubtle'}
            subtitle={set && formatDay(set.startedAt)}
            trailing={
              <AppText
                variant={set ? 'section' : 'caption'}
                color={set ? 'textPrimary' : 'textSubtle'}
              >
                {set ? formatLoad(set) : 'Not tried yet'}
              </AppText>
            }
            onPress={set && (() => onOpenLog(set.logId))}
          />
        ))}
      </RowGroup>
    </>
  );
};

export default RepRecords;
