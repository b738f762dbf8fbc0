import { IconTile, ListRow, RowGroup } from '../../../components';
import { describePlanItems } from '../../../src/domain/coaching/plans';

const PlanDayRows = ({ plan, onSelect }) => (
  <RowGroup>
    {plan.days.map(day => (
      <ListRow
        key={day.dayIndex}
        leading={<IconTile icon="barbell" />}
        title={day.title}
        subtitle={describePlanItems(day.items)}
        onPress={() => onSelect(day)}
      />
    ))}
  </RowGroup>
);

export default PlanDayRows;
