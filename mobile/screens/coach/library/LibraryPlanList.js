import { useNavigation } from '@react-navigation/native';

import { EmptyState, IconButton, QueryBoundary, RecordList } from '../../../components';
import { duplicatePlan } from '../../../src/domain/coaching/planInputs';
import { useLibraryPlans } from '../../../src/hooks/coaching/useLibrary';
import LibraryPlanRow from './LibraryPlanRow';

const LibraryPlanList = () => {
  const navigation = useNavigation();
  const plansQuery = useLibraryPlans();
  const openEditor = plan => navigation.navigate('PlanEditor', { plan });

  const renderPlan = plan => (
    <LibraryPlanRow
      plan={plan}
      control={
        <IconButton
          icon="copy-outline"
          size={20}
          color="textSubtle"
          label={`Duplicate ${plan.name}`}
          onPress={() => openEditor(duplicatePlan(plan))}
        />
      }
      onPress={() => openEditor(plan)}
    />
  );

  return (
    <QueryBoundary query={plansQuery} subject="your plans">
      {plans => (
        <RecordList
          query={plansQuery}
          items={plans}
          renderItem={renderPlan}
          emptyState={
            <EmptyState
              icon="reader-outline"
              title="No plans yet"
              message="Build a plan once, then assign it to any of your clients."
              action={{ label: 'Create a plan', icon: 'add', onPress: openEditor }}
            />
          }
        />
      )}
    </QueryBoundary>
  );
};

export default LibraryPlanList;
