import { ActionButton, ScreenLayout, SegmentedControl, TabHeader } from '../../../components';
import { useSession } from '../../../src/context/SessionContext';
import { BODY_METRICS, DEFAULT_BODY_METRIC } from '../../../src/domain/progress/measurements';
import { useImagePicker } from '../../../src/hooks/images/useImagePicker';
import ImageSourceSheet from '../../shared/images/ImageSourceSheet';
import MeasurementSection from '../../shared/progress/MeasurementSection';
import PhotoSection from '../../shared/progress/PhotoSection';
import { PROGRESS_SECTIONS } from '../../shared/progress/progressSections';
import { useRouteSection } from '../../shared/useRouteSection';
import ExpiredLinkNotice from '../connections/ExpiredLinkNotice';
import EditableGoalList from './EditableGoalList';

const getMetric = ({ params }) =>
  Object.keys(BODY_METRICS).find(metric => metric === params?.metric) ?? DEFAULT_BODY_METRIC;

const MemberProgressScreen = ({ navigation, route }) => {
  const { userId } = useSession();
  const picker = useImagePicker(uri => navigation.navigate('PhotoForm', { uri }));
  const sectionControl = useRouteSection(PROGRESS_SECTIONS);
  const section = sectionControl.value;
  const metric = getMetric(route);

  const addAction = {
    goals: {
      accessibilityLabel: 'Add goal',
      onPress: () => navigation.navigate('GoalForm'),
    },
    measurements: {
      accessibilityLabel: 'Add measurement',
      onPress: () => navigation.navigate('MeasurementForm', { metric }),
    },
    photos: { accessibilityLabel: 'Add photo', onPress: picker.openSheet },
  }[section];

  return (
    <ScreenLayout
      header={
        <TabHeader
          title="Progress"
          actions={<ActionButton isCompact variant="tonal" icon="add" label="Add" {...addAction} />}
        >
          <SegmentedControl {...sectionControl} />
        </TabHeader>
      }
    >
      {section === 'goals' && <EditableGoalList memberId={userId} onAdd={addAction.onPress} />}
      {section === 'measurements' && <ExpiredLinkNotice />}
      {section === 'measurements' && (
        <MeasurementSection
          memberId={userId}
          metric={metric}
          onMetricChange={value => navigation.setParams({ metric: value })}
          onAdd={addAction.onPress}
          onEdit={measurement => navigation.navigate('MeasurementForm', measurement)}
        />
      )}
      {section === 'photos' && (
        <PhotoSection
          memberId={userId}
          onAdd={addAction.onPress}
          onEdit={photo => navigation.navigate('PhotoForm', { photo })}
        />
      )}
      <ImageSourceSheet picker={picker} />
    </ScreenLayout>
  );
};

export default MemberProgressScreen;
