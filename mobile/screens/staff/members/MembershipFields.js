import { FormDateField, FormTextField } from '../../../components';

const MembershipFields = () => (
  <>
    <FormTextField name="planName" label="Plan" placeholder="e.g. Monthly" enterKeyHint="done" />
    <FormDateField name="startDate" label="Start date" />
    <FormDateField
      name="endDate"
      label="End date"
      placeholder="No end date"
      hint="The pass works until the end of this day."
      isClearable
    />
  </>
);

export default MembershipFields;
