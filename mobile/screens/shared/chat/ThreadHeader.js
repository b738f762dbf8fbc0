import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';

import { AppText, Column, IconButton, Row } from '../../../components';
import { spacing, useThemedStyles } from '../../../src/theme';
import UserPhoto from '../images/UserPhoto';

const describePeer = ({ peer, memberId, isOpen }) => {
  if (peer.id === memberId) {
    return 'Your client';
  }
  return isOpen ? 'Your coach' : 'Your earlier coach';
};

const ThreadHeader = ({ thread, hasBackButton, action }) => {
  const styles = useThemedStyles(createStyles);
  const navigation = useNavigation();
  return (
    <Row gap="md" style={styles.header}>
      {hasBackButton && (
        <IconButton
          icon="chevron-back"
          label="Back"
          onPress={navigation.goBack}
          style={styles.backButton}
        />
      )}
      <UserPhoto user={thread.peer} />
      <Column isFlexible>
        <AppText variant="section" role="heading" numberOfLines={1}>
          {thread.peer.name}
        </AppText>
        <AppText variant="caption" color="textSubtle">
          {describePeer(thread)}
        </AppText>
      </Column>
      {action}
    </Row>
  );
};

const createStyles = colors =>
  StyleSheet.create({
    header: {
      paddingHorizontal: spacing.lg,
      paddingVertical: spacing.sm,
      borderBottomWidth: 1,
      borderBottomColor: colors.border,
    },
    backButton: { marginHorizontal: -spacing.md },
  });

export default ThreadHeader;
