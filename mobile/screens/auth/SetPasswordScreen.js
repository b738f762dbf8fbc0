import { useEffect } from 'react';
import { Keyboard } from 'react-native';

import { FormPasswordField, FormScreen, FormTextField } from '../../components';
import {
  MIN_PASSWORD_LENGTH,
  parseCodeInput,
  parseNewPassword,
} from '../../src/domain/accounts/passwordInputs';
import { usePasswordActions } from '../../src/hooks/accounts/usePasswordActions';
import { useValidatedForm } from '../../src/hooks/useValidatedForm';
import AuthIntroduction from './AuthIntroduction';

const PARSERS = { code: parseCodeInput, password: parseNewPassword };

const ERROR_MESSAGES = {
  code_unknown: {
    field: 'code',
    message: 'We don’t recognise this code. Check it against your newest email from the club.',
  },
  code_used: {
    field: 'code',
    message: 'This code has already been used. Go back and sign in with your password.',
  },
  code_expired: {
    field: 'code',
    message: 'This code has expired. For a new one, go back and tap “Forgot your password?”',
  },
};

const getIntroduction = ({ code, email }) => {
  if (email) {
    return {
      icon: 'mail-unread',
      title: 'Check your email',
      message: `If ${email} has an account, a link and a code are on their way. Open the link, or enter the code here.`,
    };
  }
  return {
    icon: 'lock-closed',
    title: 'Choose a password',
    message: code ? 'Your code is already filled in.' : 'Start with the code from your email.',
  };
};

/** Serves invitations and resets. A deep link passes `code`; a reset request passes `email`. */
const SetPasswordScreen = ({ route }) => {
  const { code = '', email } = route.params ?? {};
  const { setPassword } = usePasswordActions();
  const form = useValidatedForm({ defaultValues: { code, password: '' }, parsers: PARSERS });

  // A link can arrive while the screen is open.
  const { resetField } = form;
  useEffect(() => resetField('code', { defaultValue: code }), [code, resetField]);

  return (
    <FormScreen
      title="Set password"
      form={form}
      submitLabel="Save and sign in"
      onSubmit={setPassword}
      onSaved={() => Keyboard.dismiss()}
      errorMessages={ERROR_MESSAGES}
    >
      <AuthIntroduction {...getIntroduction({ code, email })} />
      <FormTextField
        name="code"
        label="Code"
        placeholder="XXXX-XXXX-XXXX-XXXX"
        autoCapitalize="characters"
        autoComplete="one-time-code"
        autoCorrect={false}
        enterKeyHint="next"
        submitBehavior="submit"
        onSubmitEditing={() => form.setFocus('password')}
      />
      <FormPasswordField
        name="password"
        label="New password"
        hint={`At least ${MIN_PASSWORD_LENGTH} characters.`}
        autoComplete="new-password"
        enterKeyHint="done"
      />
    </FormScreen>
  );
};

export default SetPasswordScreen;
