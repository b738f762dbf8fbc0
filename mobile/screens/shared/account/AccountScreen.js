import {
  ActionButton,
  AppHeader,
  RowGroup,
  ScreenLayout,
  ScrollContent,
  SectionHeading,
} from '../../../components';
import { useSignOutAction } from '../../../src/hooks/account/useSignOutAction';
import { useCurrentUserQuery } from '../../../src/hooks/useCurrentUser';
import { formatFullDate } from '../../../src/utils/dates';
import ConnectionsRow from '../../member/connections/ConnectionsRow';
import CoachRow from './CoachRow';
import DetailRow from './DetailRow';
import IdentityCard from './IdentityCard';
import MembershipDetails from './MembershipDetails';

const AccountScreen = ({ navigation }) => {
  const { data: user, refetch } = useCurrentUserQuery();
  const signOutAction = useSignOutAction();

  return (
    <ScreenLayout header={<AppHeader title="Profile" />}>
      <ScrollContent onRefresh={refetch}>
        <IdentityCard user={user} />
        <SectionHeading
          title="Personal details"
          action={{
            label: 'Edit',
            accessibilityLabel: 'Edit personal details',
            onPress: () => navigation.navigate('AccountForm'),
          }}
        />
        <RowGroup>
          <DetailRow icon="call" label="Phone" value={user.phone} />
          <DetailRow
            icon="gift"
            label="Birth date"
            value={user.birthDate && formatFullDate(user.birthDate)}
          />
          <DetailRow icon="medkit" label="Emergency contact" value={user.emergencyContact} />
        </RowGroup>
        {user.membership && (
          <>
            <SectionHeading title="Membership" />
            <MembershipDetails membership={user.membership}>
              <CoachRow coach={user.coach} />
            </MembershipDetails>
          </>
        )}
        {user.role === 'member' && <ConnectionsRow />}
        <ActionButton
          variant="danger"
          icon="log-out-outline"
          label="Sign out"
          onPress={signOutAction.run}
        />
      </ScrollContent>
    </ScreenLayout>
  );
};

export default AccountScreen;
