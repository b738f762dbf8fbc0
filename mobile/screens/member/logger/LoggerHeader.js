import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';

import {
  ActionButton,
  AppIcon,
  AppText,
  IconButton,
  PressableArea,
  Row,
} from '../../../components';
import { isLiveDraft } from '../../../src/domain/workouts/draft';
import { getLogTitle } from '../../../src/domain/workouts/logs';
import { sizes, spacing } from '../../../src/theme';
import DraftStatusText from './DraftStatusText';

const LoggerHeader = ({ draft, finishAction }) => {
  const navigation = useNavigation();
  return (
    <Row gap="xs" style={styles.header}>
      <IconButton icon="chevron-down" label="Minimize workout" onPress={navigation.goBack} />
      <PressableArea
        label="Edit workout details"
        onPress={() => navigation.navigate('DraftDetails')}
        style={styles.title}
      >
        <Row gap="xs">
          <AppText variant="section" numberOfLines={1}>
            {getLogTitle(draft)}
          </AppText>
          <AppIcon name="pencil" size={13} color="textSubtle" />
        </Row>
        <DraftStatusText draft={draft} color="textSubtle" />
      </PressableArea>
      <ActionButton
        isCompact
        label={isLiveDraft(draft) ? 'Finish' : 'Save'}
        isDisabled={finishAction.isRunning}
        onPress={finishAction.run}
      />
    </Row>
  );
};

const styles = StyleSheet.create({
  header: { paddingVertical: spacing.sm, paddingLeft: spacing.xs, paddingRight: spacing.lg },
  title: { flex: 1, minHeight: sizes.touchTarget, justifyContent: 'center' },
});

export default LoggerHeader;
