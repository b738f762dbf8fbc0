import { FormDateField, FormNumberField, FormScreen } from '../../../components';
import { TARGET_PARSERS } from '../../../src/domain/nutrition/inputs';
import { mapMacros } from '../../../src/domain/nutrition/macros';
import { findTargetInForce } from '../../../src/domain/nutrition/targets';
import {
  useNutritionTargets,
  useSaveNutritionTarget,
} from '../../../src/hooks/nutrition/useNutritionTargets';
import { useToday } from '../../../src/hooks/useToday';
import { useValidatedForm } from '../../../src/hooks/useValidatedForm';
import MacroFields from '../../shared/nutrition/MacroFields';
import MacroSumNotice from './MacroSumNotice';
import NextTargetNotice from './NextTargetNotice';

const NutritionTargetFormScreen = ({ route }) => {
  const { memberId } = route.params;
  const today = useToday();
  const target = findTargetInForce(useNutritionTargets(memberId).data ?? [], today);
  const saveTarget = useSaveNutritionTarget(memberId);
  const form = useValidatedForm({
    defaultValues: {
      kcal: target?.kcal ?? '',
      ...mapMacros(field => target?.[field] ?? ''),
      validFrom: today,
    },
    parsers: TARGET_PARSERS,
  });
  const inputs = form.watch();

  return (
    <FormScreen title="Daily targets" form={form} submitLabel="Save targets" onSubmit={saveTarget}>
      <FormNumberField name="kcal" label="Calories" unit="kcal" isInteger />
      <MacroFields isInteger />
      <MacroSumNotice
        inputs={inputs}
        onApply={kcal => form.setValue('kcal', kcal, { shouldDirty: true, shouldValidate: true })}
      />
      <FormDateField name="validFrom" label="Starts on" hint="Earlier days keep their targets." />
      <NextTargetNotice memberId={memberId} date={inputs.validFrom} />
    </FormScreen>
  );
};

export default NutritionTargetFormScreen;
