import { FormProvider } from 'react-hook-form';
import { StyleSheet } from 'react-native';

import {
  AppText,
  Column,
  FormEmailField,
  FormPasswordField,
  FormSubmitButton,
  InlineNotice,
  LinkButton,
  Row,
  ScreenLayout,
  ScrollContent,
} from '../../components';
import { useAuth } from '../../src/context/AuthContext';
import { createRequiredParser, parseEmailInput } from '../../src/domain/fieldParsers';
import { useValidatedForm } from '../../src/hooks/useValidatedForm';
import { spacing } from '../../src/theme';
import { createSubmitHandler } from '../../src/utils/formSubmission';
import BrandHeader from './BrandHeader';

const PARSERS = { email: parseEmailInput, password: createRequiredParser('Enter your password.') };

const ERROR_MESSAGES = {
  invalid_credentials: 'That email or password isn’t right. Check both and try again.',
};

const SignInScreen = ({ navigation }) => {
  const { signIn, isSessionExpired } = useAuth();
  const form = useValidatedForm({ defaultValues: { email: '', password: '' }, parsers: PARSERS });
  const submitForm = createSubmitHandler(form, signIn, ERROR_MESSAGES);

  return (
    <ScreenLayout offlineMessage="You’re offline. Connect to sign in.">
      <ScrollContent>
        <FormProvider {...form}>
          <Column gap="lg" style={styles.form}>
            <BrandHeader />
            {isSessionExpired && (
              <InlineNotice message="You’ve been signed out. Sign in again; anything not yet synced is safe on this phone." />
            )}
            <FormEmailField
              autoComplete="username"
              enterKeyHint="next"
              submitBehavior="submit"
              onSubmitEditing={() => form.setFocus('password')}
            />
            <Column>
              <FormPasswordField
                name="password"
                label="Password"
                autoComplete="current-password"
                enterKeyHint="go"
                onSubmitEditing={submitForm}
              />
              <LinkButton
                label="Forgot your password?"
                onPress={() =>
                  navigation.navigate('PasswordReset', { email: form.getValues('email') })
                }
                style={styles.resetLink}
              />
            </Column>
            <FormSubmitButton label="Sign in" onPress={submitForm} />
          </Column>
        </FormProvider>
        <Row gap="xs" justify="center" isWrapping>
          <AppText color="textSubtle">New to the club?</AppText>
          <LinkButton
            label="Use your invitation"
            onPress={() => navigation.navigate('SetPassword')}
          />
        </Row>
      </ScrollContent>
    </ScreenLayout>
  );
};

const styles = StyleSheet.create({
  form: { flexGrow: 1, justifyContent: 'center', padding: spacing.sm },
  resetLink: { alignSelf: 'flex-end' },
});

export default SignInScreen;
