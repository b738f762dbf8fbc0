import { useWindowDimensions } from 'react-native';

import {
  AppText,
  Column,
  LinearProgress,
  Quantity,
  Row,
  StatusBadge,
  SurfaceCard,
} from '../../../components';
import { MACROS } from '../../../src/domain/nutrition/macros';
import { formatNumber } from '../../../src/utils/numbers';

// Below this window width, a display-size total leaves no room for the badge beside it.
const MIN_DISPLAY_WIDTH = 375;
const BAR_COLORS = { kcal: 'primary', proteinG: 'protein', carbsG: 'carbs', fatG: 'fat' };

/** The total of an incomplete day is a lower bound ("410+"), or a dash without entries. */
const formatTotal = ({ totals, entries, isComplete }, field) => {
  const total = formatNumber(totals[field], 0);
  if (isComplete) {
    return total;
  }
  return entries.length > 0 ? `${total}+` : '–';
};

const formatTargetSuffix = ({ target }, field, unit) =>
  target ? `/ ${formatNumber(target[field])} ${unit}` : unit;

const computeExcess = ({ totals, target }, field) => Math.round(totals[field]) - target[field];

const TargetBar = ({ day, field, label, unit }) => (
  <LinearProgress
    // A macro target can be 0 g.
    fraction={day.totals[field] / Math.max(day.target[field], 1)}
    color={BAR_COLORS[field]}
    label={`${label}: ${formatTotal(day, field)} of ${formatNumber(day.target[field])} ${unit}`}
  />
);

const KcalBalanceBadge = ({ day }) => {
  const excess = computeExcess(day, 'kcal');
  return excess > 0 ? (
    <StatusBadge tone="danger" label={`${formatNumber(excess)} over`} />
  ) : (
    <StatusBadge label={`${formatNumber(-excess)} left`} />
  );
};

const MacroColumn = ({ day, macro: { field, label } }) => (
  <Column isFlexible gap="xs">
    <AppText variant="caption" color="textSubtle">
      {label}
    </AppText>
    {day.target && <TargetBar day={day} field={field} label={label} unit="g" />}
    <Row gap="xs" align="baseline" isWrapping>
      <AppText variant="bodyStrong">{formatTotal(day, field)}</AppText>
      <AppText variant="caption" color="textSubtle">
        {formatTargetSuffix(day, field, 'g')}
      </AppText>
    </Row>
    {day.target && day.isComplete && computeExcess(day, field) > 0 && (
      <AppText variant="captionStrong" color="danger">
        {formatNumber(computeExcess(day, field))} g over
      </AppText>
    )}
  </Column>
);

/** The totals of a `useNutritionDay` day against its target. */
const NutritionSummaryCard = ({
  day,
  isCompact = false,
  noTargetText = 'No target from your coach yet',
  onPress,
}) => {
  const { width } = useWindowDimensions();
  return (
    <SurfaceCard onPress={onPress}>
      <Row justify="space-between" isWrapping>
        <Quantity
          variant={isCompact || width < MIN_DISPLAY_WIDTH ? 'title' : 'display'}
          value={formatTotal(day, 'kcal')}
          unit={formatTargetSuffix(day, 'kcal', 'kcal')}
        />
        {day.target && day.isComplete && <KcalBalanceBadge day={day} />}
      </Row>
      {day.target && <TargetBar day={day} field="kcal" label="Calories" unit="kcal" />}
      <Row gap="md" align="flex-start">
        {MACROS.map(macro => (
          <MacroColumn key={macro.field} day={day} macro={macro} />
        ))}
      </Row>
      {day.target === null && (
        <AppText variant="caption" color="textSubtle">
          {noTargetText}
        </AppText>
      )}
    </SurfaceCard>
  );
};

export default NutritionSummaryCard;
