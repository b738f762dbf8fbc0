import { FormScreen, FormTextField, InlineNotice } from '../../../components';
import { createPlanInputs, PLAN_PARSERS } from '../../../src/domain/coaching/planInputs';
import { useLibraryWrites } from '../../../src/hooks/coaching/useLibrary';
import { useValidatedForm } from '../../../src/hooks/useValidatedForm';
import { formatCount } from '../../../src/utils/numbers';
import PlanDaysField from './PlanDaysField';

const DELETE_CONFIRMATION = {
  title: 'Delete this plan?',
  message: 'Members who follow it lose the plan and keep their logged workouts.',
  confirmLabel: 'Delete',
  isDestructive: true,
};

/** Edits the `plan` parameter if it has an id; otherwise it prefills a new plan. */
const PlanEditorScreen = ({ route }) => {
  const plan = route.params?.plan;
  const planId = plan?.id;
  const { savePlan, removePlan } = useLibraryWrites();
  const form = useValidatedForm({ defaultValues: createPlanInputs(plan), parsers: PLAN_PARSERS });

  return (
    <FormScreen
      title={planId ? 'Edit plan' : 'New plan'}
      form={form}
      onSubmit={values => savePlan(planId, values)}
      deletion={
        planId && {
          label: 'Delete plan',
          confirmation: DELETE_CONFIRMATION,
          onDelete: () => removePlan(planId),
        }
      }
    >
      {plan?.memberCount > 0 && (
        <InlineNotice
          icon="people-outline"
          message={`${formatCount(plan.memberCount, 'member follows', 'members follow')} this plan. Their logged workouts won’t change.`}
        />
      )}
      <FormTextField
        name="name"
        label="Plan name"
        placeholder="e.g. Spring strength"
        enterKeyHint="done"
      />
      <PlanDaysField />
      <FormTextField
        name="description"
        label="Notes for the member"
        placeholder="Optional"
        multiline
        rows={3}
      />
    </FormScreen>
  );
};

export default PlanEditorScreen;
