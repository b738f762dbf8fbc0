import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { SegmentedControl } from '../../../components';
import { DEFAULT_BODY_METRIC } from '../../../src/domain/progress/measurements';
import { spacing } from '../../../src/theme';
import GoalList from '../../shared/progress/GoalList';
import MeasurementSection from '../../shared/progress/MeasurementSection';
import PhotoSection from '../../shared/progress/PhotoSection';
import { PROGRESS_SECTIONS } from '../../shared/progress/progressSections';
import { useRouteSection } from '../../shared/useRouteSection';
import ClientViewLayout from '../clients/ClientViewLayout';

const ClientProgressScreen = ({ route }) => {
  const { memberId } = route.params;
  const sectionControl = useRouteSection(PROGRESS_SECTIONS);
  const section = sectionControl.value;
  const [metric, setMetric] = useState(DEFAULT_BODY_METRIC);

  return (
    <ClientViewLayout memberId={memberId} title="Progress">
      <View style={styles.sections}>
        <SegmentedControl {...sectionControl} />
      </View>
      {section === 'goals' && <GoalList memberId={memberId} />}
      {section === 'measurements' && (
        <MeasurementSection memberId={memberId} metric={metric} onMetricChange={setMetric} />
      )}
      {section === 'photos' && <PhotoSection memberId={memberId} />}
    </ClientViewLayout>
  );
};

const styles = StyleSheet.create({
  sections: { paddingHorizontal: spacing.lg, paddingBottom: spacing.sm },
});

export default ClientProgressScreen;
