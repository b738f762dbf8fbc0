import { useNavigation } from '@react-navigation/native';

import { ActionButton, AppText, Column } from '../../../components';

const SchedulePrompt = () => {
  const navigation = useNavigation();
  return (
    <Column gap="md">
      <Column gap="xs">
        <AppText variant="label" color="onHeroSubtle">
          Next workout
        </AppText>
        <AppText variant="heading" color="onHero">
          Nothing planned yet
        </AppText>
        <AppText variant="caption" color="onHeroSubtle">
          Put your next visit on the calendar.
        </AppText>
      </Column>
      <ActionButton
        isCompact
        variant="onHero"
        icon="calendar-outline"
        label="Schedule a workout"
        onPress={() => navigation.navigate('ScheduleForm')}
      />
    </Column>
  );
};

export default SchedulePrompt;
