import { useNavigation } from '@react-navigation/native';

import {
  ActionButton,
  InlineNotice,
  QueryBoundary,
  ScrollContent,
  SurfaceCard,
} from '../../../components';
import { formatMembershipSummary } from '../../../src/domain/accounts/formatting';
import { useClubToday } from '../../../src/hooks/useToday';
import UserIdentity from '../../shared/account/UserIdentity';
import PassVerdict from './PassVerdict';

const PassVerification = ({ query, onDismiss }) => {
  const navigation = useNavigation();
  const today = useClubToday();

  const openAccount = userId => {
    // An edit of the account would make the verdict stale.
    onDismiss();
    navigation.navigate('MemberDetail', { userId });
  };

  return (
    <QueryBoundary
      query={query}
      subject="this pass"
      skeleton={{ cardHeights: [88, 130], rowCount: 0 }}
    >
      {({ isValid, reason, member }) => (
        <ScrollContent>
          <PassVerdict isValid={isValid} reason={reason} />
          {member && (
            <SurfaceCard onPress={() => openAccount(member.id)}>
              <UserIdentity
                user={member}
                subtitle={formatMembershipSummary(member.membership, today)}
                photoSize={96}
              />
            </SurfaceCard>
          )}
          <InlineNotice icon="scan" message="Ready for the next scan." />
          <ActionButton variant="tonal" label="Back to members" onPress={onDismiss} />
        </ScrollContent>
      )}
    </QueryBoundary>
  );
};

export default PassVerification;
