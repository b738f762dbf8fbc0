import {
  AppHeader,
  IconTile,
  InlineNotice,
  ListRow,
  QueryBoundary,
  RowGroup,
  ScreenLayout,
  ScrollContent,
  SectionHeading,
  SurfaceCard,
} from '../../../components';
import { ROLE_LABELS } from '../../../src/domain/accounts/formatting';
import { useAccount } from '../../../src/hooks/accounts/useAccounts';
import AccountIdentity from './AccountIdentity';
import ActivationButton from './ActivationButton';
import CoachSection from './CoachSection';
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
      offlineMessage="You’re offline. Changes need a connection."
    >
      <QueryBoundary
        query={accountQuery}
        subject="this account"
        skeleton={{ cardHeights: [98], rowCount: 4 }}
      >
        {account => (
          <ScrollContent onRefresh={accountQuery.refetch}>
            <SurfaceCard>
              <AccountIdentity
                account={account}
                subtitle={ROLE_LABELS[account.role]}
                photoSize={64}
              />
            </SurfaceCard>
            {!account.isActive && (
              <InlineNotice
                tone="danger"
                icon="ban"
                title="Account deactivated"
                message="They can’t sign in or use a pass. Their data is kept."
              />
            )}
            {account.isActive && account.invitation && <InvitationNotice account={account} />}
            {account.membership && (
              <>
                <MembershipSection account={account} />
                <CoachSection account={account} />
              </>
            )}
            <SectionHeading title="Contact" />
            <RowGroup>
              {CONTACT_FIELDS.filter(({ name }) => account[name]).map(({ name, label, icon }) => (
                <ListRow
                  key={name}
                  leading={<IconTile icon={icon} tone="neutral" />}
                  title={account[name]}
                  subtitle={label}
                />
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
