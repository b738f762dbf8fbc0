import {
  FormChoiceField,
  FormDateField,
  FormScreen,
  FormTextField,
  IconTile,
  ListRow,
  RowGroup,
} from '../../../components';
import { convertToGoal, getValueFormat } from '../../../src/domain/progress/goalInputs';
import { describeGoalState, getGoalIcon, getGoalSubject } from '../../../src/domain/progress/goals';
import { BODY_METRIC_OPTIONS } from '../../../src/domain/progress/measurements';
import { useGoalForm } from '../../../src/hooks/progress/useGoalForm';
import { useGoalWrites } from '../../../src/hooks/progress/useGoals';
import { useToday } from '../../../src/hooks/useToday';
import GoalExerciseField from './GoalExerciseField';
import GoalValueFields from './GoalValueFields';

const TYPE_OPTIONS = [
  { value: 'measurement', label: 'Body measurement' },
  { value: 'personalBest', label: 'Personal best' },
];

const DIRECTION_OPTIONS = [
  { value: 'down', label: 'Down' },
  { value: 'up', label: 'Up' },
];

const SubjectFields = ({ isMeasurementGoal }) => (
  <>
    <FormChoiceField isSegmented name="type" label="Type" options={TYPE_OPTIONS} />
    {isMeasurementGoal ? (
      <FormChoiceField name="bodyMetric" label="Measurement" options={BODY_METRIC_OPTIONS} />
    ) : (
      <GoalExerciseField />
    )}
  </>
);

const GoalFormScreen = ({ route }) => {
  const goal = route.params?.goal;
  const today = useToday();
  const { form, inputs } = useGoalForm(goal);
  const { addGoal, editGoal } = useGoalWrites();
  const isMeasurementGoal = inputs.type === 'measurement';

  const saveGoal = values =>
    goal ? editGoal(goal.id, convertToGoal(values)) : addGoal(convertToGoal(values));

  return (
    <FormScreen title={goal ? 'Edit goal' : 'New goal'} form={form} onSubmit={saveGoal}>
      {goal ? (
        <RowGroup>
          <ListRow
            leading={<IconTile icon={getGoalIcon(goal)} />}
            title={getGoalSubject(goal)}
            subtitle={describeGoalState(goal, today)}
          />
        </RowGroup>
      ) : (
        <SubjectFields isMeasurementGoal={isMeasurementGoal} />
      )}
      <GoalValueFields format={getValueFormat(inputs)} />
      {isMeasurementGoal && (
        <FormChoiceField
          isSegmented
          name="direction"
          label="Direction"
          options={DIRECTION_OPTIONS}
        />
      )}
      <FormDateField
        isClearable
        name="deadline"
        label="Deadline"
        placeholder="No deadline"
        minimum={today}
      />
      <FormTextField name="title" label="Name" placeholder="Optional" />
    </FormScreen>
  );
};

export default GoalFormScreen;
