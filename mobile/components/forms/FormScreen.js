import { useNavigation } from '@react-navigation/native';
import { FormProvider } from 'react-hook-form';

import { useAsyncAction } from '../../src/hooks/useAsyncAction';
import { useDiscardConfirmation } from '../../src/hooks/useDiscardConfirmation';
import { createSubmitHandler } from '../../src/utils/formSubmission';
import AppHeader from '../layout/AppHeader';
import ScreenLayout from '../layout/ScreenLayout';
import ScrollContent from '../layout/ScrollContent';
import ActionButton from '../primitives/ActionButton';
import FormSubmitButton from './FormSubmitButton';

/**
 * A screen for a `useValidatedForm` form. `onSubmit` receives the parsed values. When it resolves,
 * `onSaved(result)` runs, which by default closes the screen; when it rejects, the error is shown
 * and the values stay. `errorMessages` is described at `createSubmitHandler`. `deletion` is
 * `{label, confirmation?, onDelete}`.
 */
const FormScreen = ({
  title,
  form,
  submitLabel = 'Save',
  onSubmit,
  onSaved,
  errorMessages,
  deletion,
  headerAction,
  offlineMessage = 'You’re offline. Saving needs a connection.',
  children,
}) => {
  const navigation = useNavigation();
  const skipDiscardConfirmation = useDiscardConfirmation(form.formState.isDirty);
  const closeScreen = () => navigation.goBack();

  const submitForm = createSubmitHandler(
    form,
    async values => {
      const result = await onSubmit(values);
      skipDiscardConfirmation();
      (onSaved ?? closeScreen)(result);
    },
    errorMessages,
  );

  const deleteAction = useAsyncAction({
    confirmation: deletion?.confirmation,
    failureTitle: 'That didn’t work',
    errorMessages,
    action: async () => {
      await deletion.onDelete();
      skipDiscardConfirmation();
      closeScreen();
    },
  });

  return (
    <FormProvider {...form}>
      <ScreenLayout
        header={<AppHeader title={title} action={headerAction} />}
        footer={<FormSubmitButton label={submitLabel} onPress={submitForm} />}
        offlineMessage={offlineMessage}
      >
        <ScrollContent gap="lg">
          {children}
          {deletion && (
            <ActionButton
              variant="danger"
              label={deletion.label}
              isLoading={deleteAction.isRunning}
              onPress={deleteAction.run}
            />
          )}
        </ScrollContent>
      </ScreenLayout>
    </FormProvider>
  );
};

export default FormScreen;
