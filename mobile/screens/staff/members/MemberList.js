import { useNavigation } from '@react-navigation/native';

import {
  EmptyState,
  ListRow,
  NoMatchesState,
  QueryBoundary,
  RecordList,
} from '../../../components';
import { formatAccountSummary } from '../../../src/domain/accounts/formatting';
import { useAccountSearch } from '../../../src/hooks/accounts/useAccounts';
import { useClubToday } from '../../../src/hooks/useToday';
import UserPhoto from '../../shared/images/UserPhoto';
import AccountBadge from './AccountBadge';

// The team filter always matches the signed-in user.
const EMPTY_STATES = {
  members: {
    icon: 'people-outline',
    title: 'No members yet',
    message: 'Invite your first member. They’ll get an email to set their password.',
  },
  active: {
    icon: 'card-outline',
    title: 'No active memberships',
    message: 'Members with a valid pass appear here.',
  },
  ending_soon: {
    icon: 'calendar-outline',
    title: 'Nothing ends soon',
    message: 'Memberships appear here two weeks before they end.',
  },
  inactive: {
    icon: 'checkmark-circle-outline',
    title: 'No inactive members',
    message: 'Frozen, expired, cancelled and deactivated members appear here.',
  },
};

const MemberList = ({ searchText, filter, onInvite }) => {
  const navigation = useNavigation();
  const today = useClubToday();
  const accountsQuery = useAccountSearch(searchText, filter);

  const renderAccount = account => (
    <ListRow
      leading={<UserPhoto user={account} />}
      title={account.name}
      subtitle={formatAccountSummary(account, today)}
      trailing={<AccountBadge account={account} today={today} />}
      onPress={() => navigation.navigate('MemberDetail', { userId: account.id })}
    />
  );

  const emptyState = searchText ? (
    <NoMatchesState searchText={searchText} />
  ) : (
    <EmptyState
      {...EMPTY_STATES[filter]}
      action={
        filter === 'members' && { label: 'Invite a member', icon: 'person-add', onPress: onInvite }
      }
    />
  );

  return (
    <QueryBoundary query={accountsQuery} subject="members" skeleton={{ rowCount: 8 }}>
      {accounts => (
        <RecordList
          // A new key scrolls back to the first row.
          key={`${filter}:${searchText}`}
          items={accounts}
          renderItem={renderAccount}
          query={accountsQuery}
          emptyState={emptyState}
        />
      )}
    </QueryBoundary>
  );
};

export default MemberList;
