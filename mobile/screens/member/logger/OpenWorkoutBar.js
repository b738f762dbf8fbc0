import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';

import { AppIcon, AppText, Column, PressableArea } from '../../../components';
import { getLogTitle } from '../../../src/domain/workouts/logs';
import {
  useRemainingRestSeconds,
  useRestCompletion,
} from '../../../src/hooks/workouts/useRestTimer';
import { useWorkoutDraft } from '../../../src/hooks/workouts/useWorkoutDraft';
import { radii, spacing, useThemedStyles } from '../../../src/theme';
import { formatClockDuration } from '../../../src/utils/dates';
import DraftStatusText from './DraftStatusText';

const RestCountdown = ({ restEndsAt }) =>
  `Rest ${formatClockDuration(useRemainingRestSeconds(restEndsAt))}`;

/** The minimized logger, above the tab bar. It stays mounted under the logger, so it also ends each rest. */
const OpenWorkoutBar = () => {
  const styles = useThemedStyles(createStyles);
  const navigation = useNavigation();
  const draft = useWorkoutDraft();
  useRestCompletion(draft?.restEndsAt ?? null);

  if (!draft) {
    return null;
  }
  return (
    <PressableArea
      label="Resume workout"
      onPress={() => navigation.navigate('WorkoutLogger')}
      style={styles.bar}
    >
      <AppIcon name="chevron-up" color="onHero" />
      <Column isFlexible>
        <AppText variant="bodyStrong" color="onHero" numberOfLines={1}>
          {getLogTitle(draft)}
        </AppText>
        <DraftStatusText draft={draft} color="onHeroSubtle" />
      </Column>
      <AppText variant="bodyStrong" color="onHero" isNumeric>
        {draft.restEndsAt ? <RestCountdown restEndsAt={draft.restEndsAt} /> : 'Resume'}
      </AppText>
    </PressableArea>
  );
};

const createStyles = colors =>
  StyleSheet.create({
    bar: {
      flexDirection: 'row',
      alignItems: 'center',
      gap: spacing.md,
      paddingHorizontal: spacing.lg,
      paddingVertical: spacing.sm,
      borderTopLeftRadius: radii.card,
      borderTopRightRadius: radii.card,
      backgroundColor: colors.heroSurface,
    },
  });

export default OpenWorkoutBar;
