import { ActionButton, LinkButton, ScreenLayout, TabHeader } from '../../../components';
import { useSession } from '../../../src/context/SessionContext';
import { useDiaryDate } from '../../../src/hooks/nutrition/useDiaryDate';
import { useToday } from '../../../src/hooks/useToday';
import FoodDiary from '../../shared/nutrition/FoodDiary';
import { FOOD_OFFLINE_MESSAGE } from './offlineMessage';

const NutritionScreen = ({ navigation }) => {
  const { userId } = useSession();
  const today = useToday();
  const [date, setDate] = useDiaryDate();
  const openFoodForm = () => navigation.navigate('AddFood', { date });

  const actions = (
    <>
      {date !== today && (
        <LinkButton label="Today" accessibilityLabel="Go to today" onPress={() => setDate(today)} />
      )}
      <ActionButton isCompact variant="tonal" icon="add" label="Add" onPress={openFoodForm} />
    </>
  );

  return (
    <ScreenLayout
      header={<TabHeader title="Nutrition" actions={actions} />}
      offlineMessage={FOOD_OFFLINE_MESSAGE}
    >
      <FoodDiary memberId={userId} date={date} onDateChange={setDate} onAddFood={openFoodForm} />
    </ScreenLayout>
  );
};

export default NutritionScreen;
