import { Column, FormEmailField, FormScreen, LinkButton } from '../../components';
import { parseEmailInput } from '../../src/domain/fieldParsers';
import { usePasswordActions } from '../../src/hooks/accounts/usePasswordActions';
import { useValidatedForm } from '../../src/hooks/useValidatedForm';
import AuthIntroduction from './AuthIntroduction';

const PARSERS = { email: parseEmailInput };

const PasswordResetScreen = ({ navigation, route }) => {
  const { requestResetCode } = usePasswordActions();
  const form = useValidatedForm({ defaultValues: { email: route.params.email }, parsers: PARSERS });

  const submitEmail = async ({ email }) => {
    await requestResetCode(email);
    return email;
  };

  return (
    <FormScreen
      title="Reset password"
      form={form}
      submitLabel="Send reset link"
      onSubmit={submitEmail}
      onSaved={email => navigation.replace('SetPassword', { email })}
      offlineMessage="You’re offline. Connect to get a link."
    >
      <AuthIntroduction
        icon="key"
        title="Let’s get you back in"
        message="Enter the email you use at the club and we’ll send you a link to choose a new password."
      />
      <FormEmailField enterKeyHint="done" />
      <Column align="flex-start">
        <LinkButton
          label="I already have a code"
          onPress={() => navigation.navigate('SetPassword')}
        />
      </Column>
    </FormScreen>
  );
};

export default PasswordResetScreen;
