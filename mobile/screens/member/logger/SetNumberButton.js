import { useState } from 'react';
import { StyleSheet } from 'react-native';

import { ActionSheet, AppIcon, AppText, PressableArea } from '../../../components';
import { setTableStyles } from './setTableStyles';

/** The set's number, or a trophy for a personal best. It opens the set's menu. */
const SetNumberButton = ({ setName, setNumber, isRecord, onRemove }) => {
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  return (
    <>
      <PressableArea
        label={`Options for ${setName}`}
        onPress={() => setIsMenuOpen(true)}
        style={[setTableStyles.numberColumn, styles.button]}
      >
        {isRecord ? (
          <AppIcon name="trophy" size={18} color="personalBest" />
        ) : (
          <AppText variant="bodyStrong" isNumeric>
            {setNumber}
          </AppText>
        )}
      </PressableArea>
      {isMenuOpen && (
        <ActionSheet
          title={setName}
          actions={[{ label: 'Remove set', icon: 'trash', isDestructive: true, onPress: onRemove }]}
          onClose={() => setIsMenuOpen(false)}
        />
      )}
    </>
  );
};

const styles = StyleSheet.create({
  button: { alignSelf: 'stretch' },
});

export default SetNumberButton;
