import { useState } from 'react';
import { StyleSheet } from 'react-native';

import { spacing } from '../../src/theme';
import IconButton from '../primitives/IconButton';
import FormTextField from './FormTextField';

const FormPasswordField = fieldProps => {
  const [isRevealed, setIsRevealed] = useState(false);
  return (
    <FormTextField
      secureTextEntry={!isRevealed}
      autoCapitalize="none"
      autoCorrect={false}
      trailing={
        <IconButton
          icon={isRevealed ? 'eye-off-outline' : 'eye-outline'}
          size={22}
          color="textSubtle"
          label={isRevealed ? 'Hide password' : 'Show password'}
          onPress={() => setIsRevealed(!isRevealed)}
          style={styles.revealButton}
        />
      }
      {...fieldProps}
    />
  );
};

const styles = StyleSheet.create({
  revealButton: { marginRight: -spacing.md },
});

export default FormPasswordField;
