import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';

import { sizes, spacing } from '../../src/theme';
import AppText from '../primitives/AppText';
import IconButton from '../primitives/IconButton';
import Row from './Row';

/** The header of a stacked screen. `isModal` shows a close icon instead of the back arrow. */
const AppHeader = ({ title, isModal = false, onBack, action }) => {
  const navigation = useNavigation();
  return (
    <Row gap="xs" style={styles.header}>
      <View style={styles.side}>
        <IconButton
          icon={isModal ? 'close' : 'chevron-back'}
          label={isModal ? 'Close' : 'Back'}
          onPress={onBack ?? navigation.goBack}
        />
      </View>
      <AppText
        variant="section"
        role="heading"
        align="center"
        numberOfLines={1}
        style={styles.title}
      >
        {title}
      </AppText>
      <View style={[styles.side, styles.action]}>{action}</View>
    </Row>
  );
};

const styles = StyleSheet.create({
  header: { minHeight: 56, paddingHorizontal: spacing.xs },
  title: { flex: 1 },
  side: { minWidth: sizes.touchTarget + spacing.sm },
  action: { flexDirection: 'row', justifyContent: 'flex-end', paddingRight: spacing.sm },
});

export default AppHeader;
