import { IconTile, ListRow } from '../../../components';
import { describeLibraryPlan } from '../../../src/domain/coaching/plans';

const LibraryPlanRow = ({ plan, ...rowProps }) => (
  <ListRow
    leading={<IconTile icon="reader" />}
    title={plan.name}
    subtitle={describeLibraryPlan(plan)}
    {...rowProps}
  />
);

export default LibraryPlanRow;
