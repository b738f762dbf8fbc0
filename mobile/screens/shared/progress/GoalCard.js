import { StyleSheet } from 'react-native';

import {
  AppText,
  Column,
  IconTile,
  LinearProgress,
  Row,
  StatusBadge,
  SurfaceCard,
} from '../../../components';
import {
  describeGoalState,
  formatGoalPercent,
  formatGoalValue,
  getGoalIcon,
  isGoalOverdue,
} from '../../../src/domain/progress/goals';
import { tones } from '../../../src/theme';

const STATUS_STYLES = {
  active: { tone: 'primary' },
  achieved: { tone: 'success', badgeLabel: 'Achieved' },
  abandoned: { tone: 'neutral', badgeLabel: 'Abandoned' },
};

const GoalCard = ({ goal, today, onPress }) => {
  const { tone, badgeLabel } = STATUS_STYLES[goal.status];
  return (
    <SurfaceCard onPress={onPress}>
      <Row gap="md">
        <IconTile icon={getGoalIcon(goal)} tone={tone} />
        <Column isFlexible>
          <AppText variant="bodyStrong" numberOfLines={3}>
            {goal.title}
          </AppText>
          <AppText variant="caption" color="textSubtle">
            {describeGoalState(goal, today)}
          </AppText>
        </Column>
        {badgeLabel ? (
          <StatusBadge tone={tone} label={badgeLabel} />
        ) : (
          <AppText variant="heading" style={styles.percent}>
            {formatGoalPercent(goal)}
          </AppText>
        )}
      </Row>
      <Column gap="sm">
        <LinearProgress
          label="Progress"
          fraction={goal.progressPct / 100}
          color={tones[tone].content}
        />
        <Row justify="space-between">
          <AppText variant="caption" color="textSubtle">
            {formatGoalValue(goal, goal.startValue)}
          </AppText>
          {isGoalOverdue(goal, today) && (
            <StatusBadge tone="danger" icon="time-outline" label="Overdue" />
          )}
          <AppText variant="caption" color="textSubtle">
            {formatGoalValue(goal, goal.targetValue)}
          </AppText>
        </Row>
      </Column>
    </SurfaceCard>
  );
};

const styles = StyleSheet.create({
  percent: { flexShrink: 0 },
});

export default GoalCard;
