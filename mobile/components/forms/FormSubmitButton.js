import { useEffect } from 'react';
import { useFormState } from 'react-hook-form';
import { AccessibilityInfo, Platform } from 'react-native';

import Column from '../layout/Column';
import ActionButton from '../primitives/ActionButton';
import InlineNotice from '../states/InlineNotice';

/** The enclosing form's submit button, below the error of its last failed submission. */
const FormSubmitButton = ({ label, onPress }) => {
  const { errors, isSubmitting } = useFormState();
  const submitError = errors.root?.submit;
  const errorMessage = submitError?.message;

  useEffect(() => {
    // iOS ignores the notice's aria-live.
    if (errorMessage && Platform.OS === 'ios') {
      AccessibilityInfo.announceForAccessibility(errorMessage);
    }
  }, [errorMessage]);

  return (
    <Column gap="sm">
      {submitError && (
        <InlineNotice tone="danger" icon="alert-circle" message={submitError.message} />
      )}
      <ActionButton label={label} isLoading={isSubmitting} onPress={onPress} />
    </Column>
  );
};

export default FormSubmitButton;
