import { FormChoiceField, FormScreen, InlineNotice } from '../../../components';
import { MEMBERSHIP_PARSERS } from '../../../src/domain/accounts/membershipInputs';
import { getEffectiveStatus } from '../../../src/domain/membership';
import { useAccountActions } from '../../../src/hooks/accounts/useAccountActions';
import { useClubToday } from '../../../src/hooks/useToday';
import { useValidatedForm } from '../../../src/hooks/useValidatedForm';
import { MEMBERSHIP_BADGES } from '../../shared/account/MembershipBadge';
import MembershipFields from './MembershipFields';

const STATUS_OPTIONS = Object.entries(MEMBERSHIP_BADGES).map(([value, { label }]) => ({
  value,
  label,
}));

const MembershipFormScreen = ({ route }) => {
  const { userId, membership } = route.params;
  const today = useClubToday();
  const { updateMembership } = useAccountActions();
  const form = useValidatedForm({ defaultValues: membership, parsers: MEMBERSHIP_PARSERS });
  const [status, endDate] = form.watch(['status', 'endDate']);

  return (
    <FormScreen
      title="Edit membership"
      form={form}
      onSubmit={values => updateMembership(userId, values)}
    >
      <MembershipFields />
      <FormChoiceField name="status" label="Status" options={STATUS_OPTIONS} isSegmented />
      {getEffectiveStatus({ status, endDate }, today) !== status && (
        <InlineNotice message="The end date has passed, so the pass stays expired. Move or clear the date to renew it." />
      )}
    </FormScreen>
  );
};

export default MembershipFormScreen;
