import { Column, EmptyState, QueryBoundary, RecordList, SectionHeading } from '../../../components';
import { useGoals } from '../../../src/hooks/progress/useGoals';
import { useToday } from '../../../src/hooks/useToday';
import GoalCard from './GoalCard';

const STATUS_HEADINGS = { achieved: 'Achieved', abandoned: 'Abandoned' };
const SKELETON = { cardHeights: [120, 120, 120], rowCount: 0 };

/** Read-only without `onAdd` and `onSelect`. */
const GoalList = ({ memberId, onAdd, onSelect }) => {
  const goalsQuery = useGoals(memberId);
  const today = useToday();

  const renderGoal = (goal, index) => {
    const isFirstOfStatus = goalsQuery.data[index - 1]?.status !== goal.status;
    const heading = isFirstOfStatus && STATUS_HEADINGS[goal.status];
    return (
      <Column gap="md">
        {heading ? <SectionHeading title={heading} /> : null}
        <GoalCard goal={goal} today={today} onPress={onSelect && (() => onSelect(goal))} />
      </Column>
    );
  };

  const emptyState = (
    <EmptyState
      icon="flag-outline"
      title="No goals yet"
      message={
        onAdd
          ? 'Pick a measurement or a personal best to aim for.'
          : 'Goals appear here once your client sets one.'
      }
      action={onAdd && { label: 'Set a goal', icon: 'add', onPress: onAdd }}
    />
  );

  return (
    <QueryBoundary query={goalsQuery} subject="goals" skeleton={SKELETON}>
      {goals => (
        <RecordList
          isGrouped={false}
          items={goals}
          query={goalsQuery}
          renderItem={renderGoal}
          emptyState={emptyState}
        />
      )}
    </QueryBoundary>
  );
};

export default GoalList;
