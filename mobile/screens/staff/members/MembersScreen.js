import { useState } from 'react';
import { Keyboard } from 'react-native';

import {
  ActionButton,
  ScreenLayout,
  SearchField,
  SegmentedControl,
  TabHeader,
} from '../../../components';
import fieldLimits from '../../../src/api/fieldLimits.json';
import { extractPassCode } from '../../../src/domain/accounts/passCodes';
import { useSearchOrScan } from '../../../src/hooks/accounts/useSearchOrScan';
import AccountButton from '../../shared/account/AccountButton';
import MemberList from './MemberList';
import PassVerification from './PassVerification';

const FILTERS = [
  { value: 'members', label: 'All' },
  { value: 'active', label: 'Active' },
  { value: 'ending_soon', label: 'Ending soon' },
  { value: 'inactive', label: 'Inactive' },
  { value: 'team', label: 'Team', accessibilityLabel: 'Team: coaches and staff' },
];

/** A scanner ends each code with Enter, and the field must keep the focus for the next scan. */
const dismissKeyboardAfterSearch = ({ nativeEvent: { text } }) => {
  if (!extractPassCode(text)) {
    Keyboard.dismiss();
  }
};

const MembersScreen = ({ navigation }) => {
  const [filter, setFilter] = useState(FILTERS[0].value);
  const { inputText, searchText, changeInputText, verification, dismissVerification } =
    useSearchOrScan();
  const openInviteForm = () => navigation.navigate('Invite');

  return (
    <ScreenLayout
      offlineMessage="You’re offline. Passes can’t be checked."
      header={
        <TabHeader
          title="Members"
          actions={
            <>
              <ActionButton
                isCompact
                variant="tonal"
                icon="person-add"
                label="Invite"
                onPress={openInviteForm}
              />
              <AccountButton />
            </>
          }
        >
          <SearchField
            placeholder="Name, email, or scan a pass"
            value={inputText}
            onChangeText={changeInputText}
            maxLength={fieldLimits.AccountInput.email.maxLength}
            submitBehavior="submit"
            onSubmitEditing={dismissKeyboardAfterSearch}
          />
          {!verification && (
            <SegmentedControl options={FILTERS} value={filter} onChange={setFilter} />
          )}
        </TabHeader>
      }
    >
      {verification ? (
        <PassVerification query={verification} onDismiss={dismissVerification} />
      ) : (
        <MemberList searchText={searchText} filter={filter} onInvite={openInviteForm} />
      )}
    </ScreenLayout>
  );
};

export default MembersScreen;
