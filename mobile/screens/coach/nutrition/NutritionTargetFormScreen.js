import { FormDateField, FormNumberField, FormScreen, InlineNotice } from '../../../components';
import { computeInputKcal, TARGET_PARSERS } from '../../../src/domain/nutrition/inputs';
import { formatKcal, mapMacros } from '../../../src/domain/nutrition/macros';
import { findTargetInForce } from '../../../src/domain/nutrition/targets';
import {
  useNutritionTargets,
  useSaveNutritionTarget,
} from '../../../src/hooks/nutrition/useNutritionTargets';
import { useToday } from '../../../src/hooks/useToday';
import { useValidatedForm } from '../../../src/hooks/useValidatedForm';
import MacroFields from '../../shared/nutrition/MacroFields';
import NextTargetNotice from './NextTargetNotice';

const describeDifference = (macroKcal, targetKcal) => {
  if (targetKcal === undefined) {
    return 'You can use that as the calorie target.';
  }
  if (macroKcal === targetKcal) {
    return 'That matches the calorie target.';
  }
  const direction = macroKcal > targetKcal ? 'above' : 'below';
  return `That’s ${formatKcal(Math.abs(macroKcal - targetKcal))} ${direction} the calorie target.`;
};

const MacroSumNotice = ({ inputs, onApply }) => {
  const macroKcal = computeInputKcal(inputs, TARGET_PARSERS);
  if (macroKcal === null) {
    return (
      <InlineNotice
        icon="calculator-outline"
        message="Enter all three macros to see what they add up to."
      />
    );
  }
  const targetKcal = TARGET_PARSERS.kcal(inputs.kcal).value;
  return (
    <InlineNotice
      tone="primary"
      icon="calculator-outline"
      title={`Macros add up to ${formatKcal(macroKcal)}`}
      message={describeDifference(macroKcal, targetKcal)}
      actions={
        macroKcal !== targetKcal && [
          { label: `Use ${formatKcal(macroKcal)}`, onPress: () => onApply(macroKcal) },
        ]
      }
    />
  );
};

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
