import { FormDateField, FormScreen, FormTextField } from '../../../components';
import { PROFILE_PARSERS } from '../../../src/domain/accounts/profileInputs';
import { useProfileWrites } from '../../../src/hooks/account/useProfileWrites';
import { useCurrentUser } from '../../../src/hooks/useCurrentUser';
import { useClubToday } from '../../../src/hooks/useToday';
import { useValidatedForm } from '../../../src/hooks/useValidatedForm';

// With a maximum and no minimum, Android's date picker stops at 1970.
const MIN_BIRTH_DATE = '1900-01-01';

const AccountFormScreen = () => {
  const { name, phone, birthDate, emergencyContact } = useCurrentUser();
  const { saveProfile } = useProfileWrites();
  const today = useClubToday();
  const form = useValidatedForm({
    defaultValues: { name, phone, birthDate, emergencyContact },
    parsers: PROFILE_PARSERS,
  });

  return (
    <FormScreen title="Personal details" form={form} onSubmit={saveProfile}>
      <FormTextField
        name="name"
        label="Name"
        autoComplete="name"
        autoCapitalize="words"
        autoCorrect={false}
        enterKeyHint="next"
        submitBehavior="submit"
        onSubmitEditing={() => form.setFocus('phone')}
      />
      <FormTextField
        name="phone"
        label="Phone"
        placeholder="Optional"
        autoComplete="tel"
        inputMode="tel"
      />
      <FormDateField
        name="birthDate"
        label="Birth date"
        placeholder="Optional"
        isClearable
        minimum={MIN_BIRTH_DATE}
        maximum={today}
      />
      <FormTextField
        name="emergencyContact"
        label="Emergency contact"
        placeholder="Name and phone number"
        hint="Who the club should call if something happens to you."
        autoCapitalize="words"
        autoCorrect={false}
        enterKeyHint="done"
      />
    </FormScreen>
  );
};

export default AccountFormScreen;
