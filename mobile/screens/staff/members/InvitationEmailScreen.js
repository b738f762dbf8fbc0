import { FormEmailField, FormScreen } from '../../../components';
import { parseEmailInput } from '../../../src/domain/fieldParsers';
import { useAccountActions } from '../../../src/hooks/accounts/useAccountActions';
import { useValidatedForm } from '../../../src/hooks/useValidatedForm';
import { ACCOUNT_ERROR_MESSAGES } from './accountErrorMessages';

const PARSERS = { email: parseEmailInput };

const InvitationEmailScreen = ({ route }) => {
  const { userId, email } = route.params;
  const { correctEmail } = useAccountActions();
  const form = useValidatedForm({ defaultValues: { email }, parsers: PARSERS });

  return (
    <FormScreen
      title="Change email"
      form={form}
      submitLabel="Save and resend"
      onSubmit={values => correctEmail(userId, values.email)}
      errorMessages={ACCOUNT_ERROR_MESSAGES}
    >
      <FormEmailField
        hint="We’ll send a new invitation to this address. The earlier one stops working."
        autoComplete="off"
        enterKeyHint="done"
      />
    </FormScreen>
  );
};

export default InvitationEmailScreen;
