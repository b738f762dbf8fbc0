import { InlineNotice } from '../../../components';
import { formatKcal } from '../../../src/domain/nutrition/macros';
import { findNextTarget } from '../../../src/domain/nutrition/targets';
import { useNutritionTargets } from '../../../src/hooks/nutrition/useNutritionTargets';
import { formatDayInline } from '../../../src/utils/dates';

/** Names the first target that starts after `date`, if any. */
const NextTargetNotice = ({ memberId, date }) => {
  const target = findNextTarget(useNutritionTargets(memberId).data ?? [], date);
  return (
    target && (
      <InlineNotice
        icon="calendar-outline"
        message={`Next target: ${formatKcal(target.kcal)} from ${formatDayInline(target.validFrom)}.`}
      />
    )
  );
};

export default NextTargetNotice;
