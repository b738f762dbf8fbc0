import { ActionButton, ScreenLayout, SegmentedControl, TabHeader } from '../../../components';
import AccountButton from '../../shared/account/AccountButton';
import { useRouteSection } from '../../shared/useRouteSection';
import CatalogueList from './CatalogueList';
import LibraryPlanList from './LibraryPlanList';

const SECTIONS = [
  {
    value: 'plans',
    label: 'Plans',
    List: LibraryPlanList,
    createLabel: 'New plan',
    editorRoute: 'PlanEditor',
  },
  {
    value: 'exercises',
    label: 'Exercises',
    List: CatalogueList,
    createLabel: 'New exercise',
    editorRoute: 'ExerciseEditor',
  },
];

const LibraryScreen = ({ navigation }) => {
  const sectionControl = useRouteSection(SECTIONS);
  const { List, createLabel, editorRoute } = SECTIONS.find(
    ({ value }) => value === sectionControl.value,
  );

  const actions = (
    <>
      <ActionButton
        isCompact
        variant="tonal"
        icon="add"
        label="New"
        accessibilityLabel={createLabel}
        onPress={() => navigation.navigate(editorRoute)}
      />
      <AccountButton />
    </>
  );

  return (
    <ScreenLayout
      header={
        <TabHeader title="Library" actions={actions}>
          <SegmentedControl {...sectionControl} />
        </TabHeader>
      }
    >
      <List />
    </ScreenLayout>
  );
};

export default LibraryScreen;
