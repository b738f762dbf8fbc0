import { Fragment, useState } from 'react';
import { useController } from 'react-hook-form';

import {
  BottomSheet,
  FieldFrame,
  IconTile,
  ListRow,
  PickerButton,
  RowGroup,
  ScrollContent,
  SectionHeading,
} from '../../../components';
import { findPlanDay } from '../../../src/domain/coaching/plans';
import { FREE_WORKOUT } from '../../../src/domain/coaching/scheduleInputs';
import PlanDayRows from './PlanDayRows';

/** Binds to the form's `planDay`, which is `{planId, dayIndex}`. `onChange` receives the chosen day's title. */
const PlanDayField = ({ assignments, onChange }) => {
  const { field, fieldState } = useController({ name: 'planDay' });
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  const selectDay = ({ planId, dayIndex, title }) => {
    setIsSheetOpen(false);
    field.onChange({ planId, dayIndex });
    onChange(title);
  };

  return (
    <FieldFrame label="Workout" errorMessage={fieldState.error?.message}>
      <PickerButton
        label="Workout"
        icon="barbell-outline"
        valueText={findPlanDay(assignments, field.value)?.title ?? 'Free workout'}
        isInvalid={fieldState.invalid}
        onPress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && (
        <BottomSheet title="Choose a workout" onClose={() => setIsSheetOpen(false)}>
          <ScrollContent>
            <RowGroup>
              <ListRow
                leading={<IconTile icon="flash" />}
                title="Free workout"
                subtitle="Pick exercises as you go"
                onPress={() => selectDay(FREE_WORKOUT)}
              />
            </RowGroup>
            {assignments.map(({ plan }) => (
              <Fragment key={plan.id}>
                <SectionHeading title={plan.name} />
                <PlanDayRows plan={plan} onSelect={day => selectDay({ ...day, planId: plan.id })} />
              </Fragment>
            ))}
          </ScrollContent>
        </BottomSheet>
      )}
    </FieldFrame>
  );
};

export default PlanDayField;
