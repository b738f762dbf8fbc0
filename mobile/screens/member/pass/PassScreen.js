import { AppHeader, EmptyState, ScreenLayout, ScrollContent } from '../../../components';
import { getEffectiveStatus } from '../../../src/domain/membership';
import { useFullBrightness } from '../../../src/hooks/pass/useFullBrightness';
import { useCurrentUserQuery } from '../../../src/hooks/useCurrentUser';
import { useClubToday } from '../../../src/hooks/useToday';
import PassCard from './PassCard';

const PassScreen = () => {
  const { data: user, refetch } = useCurrentUserQuery({
    refetchOnMount: 'always',
    refetchOnReconnect: 'always',
    refetchOnWindowFocus: 'always',
  });
  const today = useClubToday();
  const status = user.membership && getEffectiveStatus(user.membership, today);
  useFullBrightness();

  return (
    <ScreenLayout
      header={<AppHeader title="Membership pass" isModal />}
      offlineMessage={status === 'active' ? 'You’re offline. Your pass still works.' : undefined}
    >
      <ScrollContent onRefresh={refetch}>
        {user.membership ? (
          <PassCard user={user} status={status} today={today} />
        ) : (
          <EmptyState
            icon="qr-code-outline"
            title="No membership yet"
            message="Your pass appears here once the front desk has set up your membership."
          />
        )}
      </ScrollContent>
    </ScreenLayout>
  );
};

export default PassScreen;
