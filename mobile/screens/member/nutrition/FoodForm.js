import {
  FormChoiceField,
  FormDateField,
  FormNumberField,
  FormScreen,
  FormTextField,
} from '../../../components';
import { computeInputKcal, FOOD_PARSERS } from '../../../src/domain/nutrition/inputs';
import { formatKcal, resolveKcal } from '../../../src/domain/nutrition/macros';
import { MEALS } from '../../../src/domain/nutrition/meals';
import { useFoodWrites } from '../../../src/hooks/nutrition/useFoodWrites';
import { formatNumber } from '../../../src/utils/numbers';
import MacroFields from '../../shared/nutrition/MacroFields';
import { FOOD_OFFLINE_MESSAGE } from './offlineMessage';

/** The screen of a `form` whose values are a food entry. `children` follow the meal choice. */
const FoodForm = ({ form, onMealChange, children, ...screenProps }) => {
  const { saveEntry } = useFoodWrites();
  const macroKcal = computeInputKcal(form.watch(), FOOD_PARSERS);

  return (
    <FormScreen
      form={form}
      onSubmit={values => saveEntry({ ...values, ...resolveKcal(values) })}
      offlineMessage={FOOD_OFFLINE_MESSAGE}
      {...screenProps}
    >
      <FormChoiceField
        name="meal"
        label="Meal"
        options={MEALS}
        isSegmented
        onChange={onMealChange}
      />
      {children}
      <FormTextField
        name="name"
        label="Food"
        placeholder="What did you eat?"
        enterKeyHint="next"
        submitBehavior="submit"
        onSubmitEditing={() => form.setFocus('grams')}
      />
      <FormNumberField
        name="grams"
        label="Portion"
        unit="g"
        hint="Enter the macros for this whole portion."
      />
      <MacroFields placeholder="0" />
      <FormNumberField
        name="kcal"
        label="Calories"
        unit="kcal"
        placeholder={macroKcal ? formatNumber(macroKcal, 0) : 'Automatic'}
        hint={
          macroKcal
            ? `Leave blank to use ${formatKcal(macroKcal)} from the macros.`
            : 'Leave blank to work it out from the macros.'
        }
      />
      <FormDateField name="date" label="Date" />
    </FormScreen>
  );
};

export default FoodForm;
