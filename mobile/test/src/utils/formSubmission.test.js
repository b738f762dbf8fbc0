import { render, screen } from '@testing-library/react-native';
import { FormProvider } from 'react-hook-form';

import { FormSubmitButton, FormTextField } from '../../../components';
import { ApiError } from '../../../src/api/errors';
import { useValidatedForm } from '../../../src/hooks/useValidatedForm';
import { createSubmitHandler } from '../../../src/utils/formSubmission';
import { fillField, pressButton } from '../../support/interactions';

const TitleForm = ({ onSubmit }) => {
  const form = useValidatedForm({ defaultValues: { title: '' }, parsers: {} });
  return (
    <FormProvider {...form}>
      <FormTextField name="title" label="Title" />
      <FormSubmitButton label="Save" onPress={createSubmitHandler(form, onSubmit)} />
    </FormProvider>
  );
};

it('marks the field that a 422 names and keeps what was typed', async () => {
  const error = new ApiError({
    status: 422,
    code: 'invalid_input',
    fieldErrors: [{ field: 'title' }],
  });
  render(<TitleForm onSubmit={() => Promise.reject(error)} />);

  await fillField('Title', 'Push day');
  await pressButton('Save');

  expect(
    await screen.findByText('This wasn’t accepted. Check it and try again.'),
  ).toBeOnTheScreen();
  expect(screen.getByLabelText('Title')).toHaveDisplayValue('Push day');
});
