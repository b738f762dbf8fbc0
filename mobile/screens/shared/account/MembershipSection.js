import { IconTile, ListRow, RowGroup, SectionHeading } from '../../../components';
import { getEffectiveStatus } from '../../../src/domain/membership';
import { useClubToday } from '../../../src/hooks/useToday';
import { formatFullDate } from '../../../src/utils/dates';
import UserPhoto from '../images/UserPhoto';
import DetailRow from './DetailRow';
import MembershipBadge from './MembershipBadge';

const MembershipSection = ({ user: { coach, membership } }) => {
  const status = getEffectiveStatus(membership, useClubToday());
  return (
    <>
      <SectionHeading title="Membership" />
      <RowGroup>
        <ListRow
          leading={<IconTile icon="card-outline" />}
          title="Plan"
          subtitle={membership.planName}
          trailing={<MembershipBadge status={status} />}
        />
        <DetailRow
          icon="calendar-outline"
          label="Start date"
          value={formatFullDate(membership.startDate)}
        />
        <DetailRow
          icon="flag-outline"
          label="End date"
          value={membership.endDate && formatFullDate(membership.endDate)}
          placeholder="No end date"
        />
        {coach ? (
          <ListRow leading={<UserPhoto user={coach} />} title="Coach" subtitle={coach.name} />
        ) : (
          <DetailRow icon="person-outline" label="Coach" placeholder="No coach assigned yet" />
        )}
      </RowGroup>
    </>
  );
};

export default MembershipSection;
