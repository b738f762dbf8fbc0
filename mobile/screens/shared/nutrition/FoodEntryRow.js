import { AppText, Column, ListRow, SyncBadge } from '../../../components';
import { formatKcal, MACROS } from '../../../src/domain/nutrition/macros';
import { formatNumber } from '../../../src/utils/numbers';
import { joinDetails } from '../../../src/utils/text';

const formatPortion = entry =>
  joinDetails([
    `${formatNumber(entry.grams)} g`,
    ...MACROS.map(({ field, abbreviation }) => `${abbreviation} ${formatNumber(entry[field])}`),
  ]);

const FoodEntryRow = ({ entry, onPress }) => (
  <ListRow
    title={entry.name}
    subtitle={formatPortion(entry)}
    trailing={
      <Column align="flex-end" gap="xs">
        <AppText variant="bodyStrong" isNumeric aria-label={formatKcal(entry.kcal)}>
          {formatNumber(entry.kcal, 0)}
        </AppText>
        {entry.syncStatus && <SyncBadge syncStatus={entry.syncStatus} />}
      </Column>
    }
    onPress={onPress}
  />
);

export default FoodEntryRow;
