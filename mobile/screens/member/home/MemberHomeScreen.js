import { ActionButton, ScreenLayout, ScrollContent, TabHeader } from '../../../components';
import { useCurrentUser } from '../../../src/hooks/useCurrentUser';
import { useRefetchActiveQueries } from '../../../src/hooks/useRefetchActiveQueries';
import { useToday } from '../../../src/hooks/useToday';
import { formatLongDate } from '../../../src/utils/dates';
import AccountButton from '../../shared/account/AccountButton';
import LatestAnnouncements from '../announcements/LatestAnnouncements';
import TodayNutrition from './TodayNutrition';

const MemberHomeScreen = ({ navigation }) => {
  const [firstName] = useCurrentUser().name.split(' ');
  const today = useToday();
  const refetchActiveQueries = useRefetchActiveQueries();

  const actions = (
    <>
      <ActionButton
        isCompact
        variant="tonal"
        icon="qr-code-outline"
        label="Show pass"
        onPress={() => navigation.navigate('Pass')}
      />
      <AccountButton />
    </>
  );

  return (
    <ScreenLayout
      header={
        <TabHeader overline={formatLongDate(today)} title={`Hi, ${firstName}`} actions={actions} />
      }
    >
      <ScrollContent onRefresh={refetchActiveQueries}>
        <TodayNutrition />
        <LatestAnnouncements />
      </ScrollContent>
    </ScreenLayout>
  );
};

export default MemberHomeScreen;
