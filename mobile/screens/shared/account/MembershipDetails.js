import { RowGroup } from '../../../components';
import { getEffectiveStatus } from '../../../src/domain/membership';
import { useClubToday } from '../../../src/hooks/useToday';
import { formatFullDate } from '../../../src/utils/dates';
import DetailRow from './DetailRow';
import MembershipBadge from './MembershipBadge';

/** `children` are further rows of the same card. */
const MembershipDetails = ({ membership, children }) => {
  const { planName, startDate, endDate } = membership;
  const status = getEffectiveStatus(membership, useClubToday());

  return (
    <RowGroup>
      <DetailRow
        icon="card"
        label="Plan"
        value={planName}
        trailing={<MembershipBadge status={status} />}
      />
      <DetailRow icon="calendar" label="Start date" value={formatFullDate(startDate)} />
      <DetailRow
        icon="flag"
        label="End date"
        value={endDate && formatFullDate(endDate)}
        placeholder="No end date"
      />
      {children}
    </RowGroup>
  );
};

export default MembershipDetails;
