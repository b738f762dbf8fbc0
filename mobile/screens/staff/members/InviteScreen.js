import {
  FormChoiceField,
  FormEmailField,
  FormScreen,
  FormTextField,
  SectionHeading,
} from '../../../components';
import { ROLE_LABELS } from '../../../src/domain/accounts/formatting';
import {
  buildAccountInput,
  INVITATION_PARSERS,
} from '../../../src/domain/accounts/invitationInputs';
import { useAccountActions } from '../../../src/hooks/accounts/useAccountActions';
import { useClubToday } from '../../../src/hooks/useToday';
import { useValidatedForm } from '../../../src/hooks/useValidatedForm';
import { ACCOUNT_ERROR_MESSAGES } from './accountErrorMessages';
import MembershipFields from './MembershipFields';

const ROLE_OPTIONS = Object.entries(ROLE_LABELS).map(([value, label]) => ({ value, label }));

const ROLE_HINTS = {
  member: 'Gets a pass, and tracks training and nutrition.',
  coach: 'Writes plans and follows the members you assign.',
  staff: 'Manages accounts, memberships and announcements.',
};

const InviteScreen = ({ navigation, route }) => {
  const { inviteUser } = useAccountActions();
  const today = useClubToday();
  const form = useValidatedForm({
    defaultValues: {
      role: route.params?.role ?? 'member',
      name: '',
      email: '',
      planName: '',
      startDate: today,
      endDate: null,
    },
    parsers: INVITATION_PARSERS,
  });
  const role = form.watch('role');

  return (
    <FormScreen
      title="New invitation"
      form={form}
      submitLabel="Send invitation"
      onSubmit={values => inviteUser(buildAccountInput(values))}
      onSaved={({ id }) => navigation.replace('MemberDetail', { userId: id })}
      errorMessages={ACCOUNT_ERROR_MESSAGES}
      offlineMessage="You’re offline. Inviting needs a connection."
    >
      <FormChoiceField
        name="role"
        label="Role"
        hint={ROLE_HINTS[role]}
        options={ROLE_OPTIONS}
        isSegmented
      />
      <FormTextField
        name="name"
        label="Full name"
        autoCapitalize="words"
        autoComplete="off"
        autoCorrect={false}
        enterKeyHint="next"
        submitBehavior="submit"
        onSubmitEditing={() => form.setFocus('email')}
      />
      <FormEmailField autoComplete="off" enterKeyHint="done" />
      {role === 'member' && (
        <>
          <SectionHeading title="Membership" />
          <MembershipFields />
        </>
      )}
    </FormScreen>
  );
};

export default InviteScreen;
