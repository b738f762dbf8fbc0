import {
  AppHeader,
  InlineNotice,
  QueryBoundary,
  RowGroup,
  ScreenLayout,
  ScrollContent,
  SectionHeading,
  SurfaceCard,
} from '../../../components';
import { ROLE_LABELS } from '../../../src/domain/accounts/formatting';
import { useAccount } from '../../../src/hooks/accounts/useAccounts';
import DetailRow from '../../shared/account/DetailRow';
import UserIdentity from '../../shared/account/UserIdentity';
import ActivationButton from './ActivationButton';
import InvitationNotice from './InvitationNotice';
import MembershipSection from './MembershipSection';

const CONTACT_FIELDS = [
  { name: 'email', label: 'Email', icon: 'mail' },
  { name: 'phone', label: 'Phone', icon: 'call' },
  { name: 'emergencyContact', label: 'Emergency contact', icon: 'medkit' },
];

const MemberDetailScreen = ({ route }) => {
  const accountQuery = useAccount(route.params.userId);

  return (
    <ScreenLayout
      header={<AppHeader title="Account" />}
      offlineMessage="You’re offline. Saving needs a connection."
    >
      <QueryBoundary
        query={accountQuery}
        subject="this account"
        skeleton={{ cardHeights: [98], rowCount: 4 }}
      >
        {account => (
          <ScrollContent onRefresh={accountQuery.refetch}>
            <SurfaceCard>
              <UserIdentity user={account} subtitle={ROLE_LABELS[account.role]} />
            </SurfaceCard>
            {!account.isActive && (
              <InlineNotice
                tone="danger"
                icon="ban"
                title="Account deactivated"
                message="They can’t sign in or use their pass. Nothing of theirs has been deleted."
              />
            )}
            {account.isActive && account.invitation && <InvitationNotice account={account} />}
            {account.membership && <MembershipSection account={account} />}
            <SectionHeading title="Contact" />
            <RowGroup>
              {CONTACT_FIELDS.filter(({ name }) => account[name]).map(({ name, label, icon }) => (
                <DetailRow key={name} icon={icon} label={label} value={account[name]} />
              ))}
            </RowGroup>
            <ActivationButton account={account} />
          </ScrollContent>
        )}
      </QueryBoundary>
    </ScreenLayout>
  );
};

export default MemberDetailScreen;
