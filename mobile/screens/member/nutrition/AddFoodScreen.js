import moment from 'moment';

import { useToastQueue } from '../../../src/context/ToastQueueContext';
import { createEntryId } from '../../../src/domain/nutrition/entries';
import { FOOD_PARSERS } from '../../../src/domain/nutrition/inputs';
import { formatKcal, mapMacros } from '../../../src/domain/nutrition/macros';
import { getDefaultMeal } from '../../../src/domain/nutrition/meals';
import { useFoodWrites } from '../../../src/hooks/nutrition/useFoodWrites';
import { useAsyncAction } from '../../../src/hooks/useAsyncAction';
import { useValidatedForm } from '../../../src/hooks/useValidatedForm';
import FoodForm from './FoodForm';
import RecentFoods from './RecentFoods';

const BLANK_INPUTS = { name: '', grams: '', kcal: '', ...mapMacros(() => '') };

const AddFoodScreen = ({ navigation, route }) => {
  const { saveEntry } = useFoodWrites();
  const { enqueueToast } = useToastQueue();
  const form = useValidatedForm({
    defaultValues: {
      ...BLANK_INPUTS,
      id: createEntryId(),
      date: route.params.date,
      meal: route.params.meal ?? getDefaultMeal(moment().hour()),
    },
    parsers: FOOD_PARSERS,
  });

  const repeatAction = useAsyncAction({
    failureTitle: 'Couldn’t add this food',
    action: async food => {
      const { date, meal } = form.getValues();
      await saveEntry({ ...food, id: createEntryId(), date, meal });
      enqueueToast({ title: 'Food added', message: `${food.name} · ${formatKcal(food.kcal)}` });
      navigation.goBack();
    },
  });

  return (
    <FoodForm
      title="Add food"
      form={form}
      // A meal choice alone is not an unsaved change, so it needs no discard confirmation.
      onMealChange={meal => form.resetField('meal', { defaultValue: meal })}
    >
      <RecentFoods
        meal={form.watch('meal')}
        isDisabled={repeatAction.isRunning}
        onSelect={repeatAction.run}
      />
    </FoodForm>
  );
};

export default AddFoodScreen;
