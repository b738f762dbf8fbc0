import { useNavigation } from '@react-navigation/native';

import { Column, QueryBoundary, SectionHeading } from '../../../components';
import { useSession } from '../../../src/context/SessionContext';
import { useNutritionDay } from '../../../src/hooks/nutrition/useNutritionDay';
import { useToday } from '../../../src/hooks/useToday';
import IncompleteDayNotice from '../../shared/nutrition/IncompleteDayNotice';
import NutritionSummaryCard from '../../shared/nutrition/NutritionSummaryCard';

const TodayNutrition = () => {
  const navigation = useNavigation();
  const today = useToday();
  const dayQuery = useNutritionDay(useSession().userId, today);

  return (
    <Column gap="md">
      <SectionHeading
        title="Today’s nutrition"
        action={{
          label: 'Add food',
          onPress: () => navigation.navigate('AddFood', { date: today }),
        }}
      />
      <QueryBoundary
        query={dayQuery}
        subject="today’s food"
        skeleton={{ cardHeights: [160], rowCount: 0 }}
        isInline
      >
        {day => (
          <>
            <NutritionSummaryCard
              day={day}
              isCompact
              onPress={() => navigation.navigate('Nutrition', { date: undefined })}
            />
            <IncompleteDayNotice day={day} onRetry={dayQuery.refetch} />
          </>
        )}
      </QueryBoundary>
    </Column>
  );
};

export default TodayNutrition;
