import { useWindowDimensions } from 'react-native';

import { ActionButton, ScreenLayout, ScrollContent, TabHeader } from '../../../components';
import { useCurrentUser } from '../../../src/hooks/useCurrentUser';
import { useRefetchActiveQueries } from '../../../src/hooks/useRefetchActiveQueries';
import { useToday } from '../../../src/hooks/useToday';
import { formatLongDate } from '../../../src/utils/dates';
import { getFirstName } from '../../../src/utils/text';
import AccountButton from '../../shared/account/AccountButton';
import LatestAnnouncements from '../announcements/LatestAnnouncements';
import NextWorkoutCard from './NextWorkoutCard';
import TodayNutrition from './TodayNutrition';

// In a narrower window or beside a longer name, the pass button's full label truncates the greeting.
const MIN_FULL_LABEL_WIDTH = 360;
const MAX_FULL_LABEL_NAME_LENGTH = 6;

const MemberHomeScreen = ({ navigation }) => {
  const firstName = getFirstName(useCurrentUser().name);
  const { width, fontScale } = useWindowDimensions();
  const today = useToday();
  const refetchActiveQueries = useRefetchActiveQueries();
  const hasFullLabel =
    width / fontScale >= MIN_FULL_LABEL_WIDTH && firstName.length <= MAX_FULL_LABEL_NAME_LENGTH;

  const actions = (
    <>
      <ActionButton
        isCompact
        variant="tonal"
        icon="qr-code-outline"
        label={hasFullLabel ? 'Show pass' : 'Pass'}
        accessibilityLabel="Show pass"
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
        <NextWorkoutCard />
        <TodayNutrition />
        <LatestAnnouncements />
      </ScrollContent>
    </ScreenLayout>
  );
};

export default MemberHomeScreen;
