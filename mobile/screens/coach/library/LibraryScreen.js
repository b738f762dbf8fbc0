import { ActionButton, ScreenLayout, SegmentedControl, TabHeader } from '../../../components';
import AccountButton from '../../shared/account/AccountButton';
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

const LibraryScreen = ({ navigation, route }) => {
  const { value, List, createLabel, editorRoute } =
    SECTIONS.find(section => section.value === route.params?.section) ?? SECTIONS[0];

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
          <SegmentedControl
            options={SECTIONS}
            value={value}
            onChange={section => navigation.setParams({ section })}
          />
        </TabHeader>
      }
    >
      <List />
    </ScreenLayout>
  );
};

export default LibraryScreen;
