import { EmptyState, QueryBoundary, ScrollContent } from '../../../components';
import { MEALS } from '../../../src/domain/nutrition/meals';
import { useNutritionDay } from '../../../src/hooks/nutrition/useNutritionDay';
import DiaryDateBar from './DiaryDateBar';
import IncompleteDayNotice from './IncompleteDayNotice';
import MealSection from './MealSection';
import NutritionSummaryCard from './NutritionSummaryCard';
import RejectedFoodNotices from './RejectedFoodNotices';

/**
 * A member's food on `date`. Without `onAddFood` it is a coach's read-only view. `children` follow
 * the totals.
 */
const FoodDiary = ({ memberId, date, onDateChange, onAddFood, children }) => {
  const dayQuery = useNutritionDay(memberId, date);
  const isReadOnly = !onAddFood;

  return (
    <>
      <DiaryDateBar date={date} onChange={onDateChange} />
      <QueryBoundary
        query={dayQuery}
        subject="this day"
        skeleton={{ cardHeights: [180], rowCount: 4 }}
      >
        {day => (
          <ScrollContent onRefresh={dayQuery.refetch}>
            <RejectedFoodNotices />
            <NutritionSummaryCard
              day={day}
              noTargetText={isReadOnly ? 'No target for this day' : undefined}
            />
            <IncompleteDayNotice day={day} onRetry={dayQuery.refetch} />
            {children}
            {day.isComplete && day.entries.length === 0 ? (
              <EmptyState
                icon="restaurant-outline"
                title="No food logged"
                message={
                  isReadOnly
                    ? 'Your client’s meals appear here.'
                    : 'Add a meal to start this day’s totals.'
                }
                action={onAddFood && { label: 'Add food', icon: 'add', onPress: onAddFood }}
              />
            ) : (
              MEALS.map(meal => (
                <MealSection
                  key={meal.value}
                  meal={meal}
                  date={date}
                  entries={day.entries.filter(entry => entry.meal === meal.value)}
                  isReadOnly={isReadOnly}
                />
              ))
            )}
          </ScrollContent>
        )}
      </QueryBoundary>
    </>
  );
};

export default FoodDiary;
