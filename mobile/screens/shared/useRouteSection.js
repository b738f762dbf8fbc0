import { useNavigation, useRoute } from '@react-navigation/native';

/**
 * Returns `SegmentedControl` props that keep the selection in the route's `section` parameter.
 * A missing or unknown parameter selects the first of `sections`.
 */
export const useRouteSection = sections => {
  const navigation = useNavigation();
  const { params } = useRoute();
  const { value } = sections.find(section => section.value === params?.section) ?? sections[0];
  return { options: sections, value, onChange: section => navigation.setParams({ section }) };
};
