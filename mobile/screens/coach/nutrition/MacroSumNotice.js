import { InlineNotice } from '../../../components';
import { computeInputKcal, TARGET_PARSERS } from '../../../src/domain/nutrition/inputs';
import { formatKcal } from '../../../src/domain/nutrition/macros';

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

export default MacroSumNotice;
