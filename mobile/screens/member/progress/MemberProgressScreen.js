import { ActionButton, ScreenLayout, SegmentedControl, TabHeader } from '../../../components';
import { useSession } from '../../../src/context/SessionContext';
import { BODY_METRICS, DEFAULT_BODY_METRIC } from '../../../src/domain/progress/measurements';
import { useImagePicker } from '../../../src/hooks/images/useImagePicker';
import ImageSourceSheet from '../../shared/images/ImageSourceSheet';
import MeasurementSection from '../../shared/progress/MeasurementSection';
import PhotoSection from '../../shared/progress/PhotoSection';
import { getProgressSection, PROGRESS_SECTIONS } from '../../shared/progress/progressSections';
import ExpiredLinkNotice from '../connections/ExpiredLinkNotice';
import EditableGoalList from './EditableGoalList';

const getMetric = ({ params }) =>
  Object.keys(BODY_METRICS).find(metric => metric === params?.metric) ?? DEFAULT_BODY_METRIC;

const MemberProgressScreen = ({ navigation, route }) => {
  const { userId } = useSession();
  const picker = useImagePicker(uri => navigation.navigate('PhotoForm', { uri }));
  const section = getProgressSection(route);
  const metric = getMetric(route);

  const addAction = {
    goals: {
      label: 'Goal',
      accessibilityLabel: 'Add goal',
      onPress: () => navigation.navigate('GoalForm'),
    },
    measurements: {
      label: 'Add',
      accessibilityLabel: 'Add measurement',
      onPress: () => navigation.navigate('MeasurementForm', { metric }),
    },
    photos: { label: 'Photo', accessibilityLabel: 'Add photo', onPress: picker.openSheet },
  }[section];

  return (
    <ScreenLayout
      header={
        <TabHeader
          title="Progress"
          actions={<ActionButton isCompact variant="tonal" icon="add" {...addAction} />}
        >
          <SegmentedControl
            options={PROGRESS_SECTIONS}
            value={section}
            onChange={value => navigation.setParams({ section: value })}
          />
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
