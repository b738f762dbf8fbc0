import { ActionButton } from '../../../components';
import { useDiaryDate } from '../../../src/hooks/nutrition/useDiaryDate';
import { useNutritionTargets } from '../../../src/hooks/nutrition/useNutritionTargets';
import FoodDiary from '../../shared/nutrition/FoodDiary';
import ClientViewLayout from '../clients/ClientViewLayout';
import NextTargetNotice from './NextTargetNotice';

const ClientNutritionScreen = ({ navigation, route }) => {
  const { memberId } = route.params;
  const [date, setDate] = useDiaryDate();
  const targets = useNutritionTargets(memberId).data;

  return (
    <ClientViewLayout
      memberId={memberId}
      title="Nutrition"
      footer={
        targets && (
          <ActionButton
            label={targets.length > 0 ? 'Change targets' : 'Set targets'}
            onPress={() => navigation.navigate('NutritionTargetForm', { memberId })}
          />
        )
      }
    >
      <FoodDiary memberId={memberId} date={date} onDateChange={setDate}>
        <NextTargetNotice memberId={memberId} date={date} />
      </FoodDiary>
    </ClientViewLayout>
  );
};

export default ClientNutritionScreen;
