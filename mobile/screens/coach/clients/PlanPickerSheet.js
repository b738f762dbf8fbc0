import { useNavigation } from '@react-navigation/native';

import { AppIcon, BottomSheet, EmptyState, QueryBoundary, RecordList } from '../../../components';
import { useLibraryPlans } from '../../../src/hooks/coaching/useLibrary';
import LibraryPlanRow from '../library/LibraryPlanRow';

const PlanPickerSheet = ({ excludedIds = [], onSelect, onClose }) => {
  const navigation = useNavigation();
  const plansQuery = useLibraryPlans();

  const selectPlan = plan => {
    onClose();
    onSelect(plan.id);
  };
  const openEditor = () => {
    onClose();
    navigation.navigate('PlanEditor');
  };

  return (
    <BottomSheet title="Assign a plan" onClose={onClose}>
      <QueryBoundary query={plansQuery} subject="your plans" skeleton={{ rowCount: 3 }}>
        {plans => (
          <RecordList
            items={plans.filter(plan => !excludedIds.includes(plan.id))}
            renderItem={plan => (
              <LibraryPlanRow
                plan={plan}
                trailing={<AppIcon name="add" size={22} color="primary" />}
                onPress={() => selectPlan(plan)}
              />
            )}
            emptyState={
              <EmptyState
                icon="reader-outline"
                title="No plan to assign"
                message="Create a new plan, then assign it here."
                action={{ label: 'Create a plan', icon: 'add', onPress: openEditor }}
              />
            }
          />
        )}
      </QueryBoundary>
    </BottomSheet>
  );
};

export default PlanPickerSheet;
