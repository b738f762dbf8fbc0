import { StyleSheet } from 'react-native';

import { spacing } from '../../src/theme';
import AppIcon from '../primitives/AppIcon';
import IconButton from '../primitives/IconButton';
import TextBox from './TextBox';

const SearchField = ({ placeholder, value, onChangeText, ...inputProps }) => (
  <TextBox
    role="searchbox"
    label={placeholder}
    placeholder={placeholder}
    value={value}
    onChangeText={onChangeText}
    autoCapitalize="none"
    autoCorrect={false}
    enterKeyHint="search"
    leading={<AppIcon name="search" size={18} color="textSubtle" />}
    trailing={
      value !== '' && (
        <IconButton
          icon="close-circle"
          size={18}
          color="textSubtle"
          label="Clear search"
          onPress={() => onChangeText('')}
          style={styles.clearButton}
        />
      )
    }
    {...inputProps}
  />
);

const styles = StyleSheet.create({
  clearButton: { marginRight: -spacing.md },
});

export default SearchField;
