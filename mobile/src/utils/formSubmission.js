import { getErrorMessage } from './errorMessages';

const REJECTED_FIELD_MESSAGE = 'This wasn’t accepted. Check it and try again.';

// The submit button is disabled during a submission, but the keyboard's submit key is not.
const submittingForms = new WeakSet();

const showSubmitError = (form, error, errorMessages) => {
  const message = getErrorMessage(error, errorMessages);
  const mappedField = errorMessages[error.code]?.field;
  if (mappedField) {
    form.setError(mappedField, { message }, { shouldFocus: true });
    return;
  }
  form.setError('root.submit', { message });
  for (const { field } of error.fieldErrors ?? []) {
    if (field in form.getValues()) {
      form.setError(field, { message: REJECTED_FIELD_MESSAGE });
    }
  }
};

/**
 * Returns a function that validates `form`, calls `onSubmit(values)` and shows a rejection in the
 * form. `errorMessages` maps API error codes to text, or to `{field, message}`.
 */
export const createSubmitHandler = (form, onSubmit, errorMessages = {}) => {
  const submitForm = form.handleSubmit(async values => {
    try {
      await onSubmit(values);
    } catch (error) {
      showSubmitError(form, error, errorMessages);
    }
  });

  return async () => {
    if (!submittingForms.has(form.control)) {
      submittingForms.add(form.control);
      await submitForm().finally(() => submittingForms.delete(form.control));
    }
  };
};
