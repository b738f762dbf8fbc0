import { useState } from 'react';
import { SectionList, StyleSheet, View } from 'react-native';

import {
  CardSegment,
  Column,
  NoMatchesState,
  SearchField,
  SectionHeading,
  StatStrip,
  useScrollProps,
} from '../../../components';
import { groupClients } from '../../../src/domain/coaching/clients';
import { filterBySearch } from '../../../src/domain/search';
import { spacing } from '../../../src/theme';
import { sumBy } from '../../../src/utils/numbers';
import ClientRow from './ClientRow';

const renderClient = ({ item, index, section }) => (
  <CardSegment isFirst={index === 0} isLast={index === section.data.length - 1}>
    <ClientRow client={item} />
  </CardSegment>
);

const renderSectionHeader = ({ section }) => (
  <View style={styles.sectionHeader}>
    <SectionHeading title={section.title} />
  </View>
);

const listStats = clients => [
  { label: 'Clients', value: clients.length },
  { label: 'Trained · 7 d', value: clients.filter(client => client.recentWorkoutCount > 0).length },
  { label: 'PBs · 7 d', value: sumBy(clients, client => client.recentPersonalBestCount) },
];

const ClientSections = ({ clients, onRefresh }) => {
  const scrollProps = useScrollProps(onRefresh);
  const [searchText, setSearchText] = useState('');
  const { flagged, active } = groupClients(
    filterBySearch(clients, searchText, client => client.name),
  );
  const sections = [
    { key: 'flagged', title: 'Needs a nudge', data: flagged },
    { key: 'active', title: 'Recently active', data: active },
  ];

  return (
    <SectionList
      {...scrollProps}
      sections={sections.filter(section => section.data.length > 0)}
      renderItem={renderClient}
      renderSectionHeader={renderSectionHeader}
      stickySectionHeadersEnabled={false}
      ListHeaderComponent={
        <Column gap="md">
          <StatStrip stats={listStats(clients)} />
          <SearchField
            placeholder="Search clients"
            value={searchText}
            onChangeText={setSearchText}
          />
        </Column>
      }
      ListEmptyComponent={<NoMatchesState searchText={searchText} />}
      contentContainerStyle={styles.content}
    />
  );
};

const styles = StyleSheet.create({
  content: { flexGrow: 1, padding: spacing.lg, paddingTop: spacing.xs },
  sectionHeader: { marginVertical: spacing.md },
});

export default ClientSections;
