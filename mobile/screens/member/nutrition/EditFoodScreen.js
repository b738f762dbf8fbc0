import { FOOD_PARSERS } from '../../../src/domain/nutrition/inputs';
import { useFoodWrites } from '../../../src/hooks/nutrition/useFoodWrites';
import { useValidatedForm } from '../../../src/hooks/useValidatedForm';
import FoodForm from './FoodForm';

const EditFoodScreen = ({ route }) => {
  const { entry } = route.params;
  const { deleteEntryWithUndo } = useFoodWrites();
  const form = useValidatedForm({
    defaultValues: { ...entry, kcal: entry.isKcalAutomatic ? '' : entry.kcal },
    parsers: FOOD_PARSERS,
  });

  return (
    <FoodForm
      title="Edit food"
      form={form}
      deletion={{ label: 'Delete food', onDelete: () => deleteEntryWithUndo(entry) }}
    />
  );
};

export default EditFoodScreen;
