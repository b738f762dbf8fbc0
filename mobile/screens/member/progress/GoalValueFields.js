import DurationField from '../../shared/forms/DurationField';
import NumberFieldRow from '../../shared/forms/NumberFieldRow';

const FIELDS = [
  { name: 'startValue', label: 'Start' },
  { name: 'targetValue', label: 'Target' },
];

const GoalValueFields = ({ format: { unit, isInteger, isDuration } }) =>
  isDuration ? (
    FIELDS.map(field => <DurationField key={field.name} {...field} />)
  ) : (
    <NumberFieldRow fields={FIELDS} unit={unit} isInteger={isInteger} />
  );

export default GoalValueFields;
