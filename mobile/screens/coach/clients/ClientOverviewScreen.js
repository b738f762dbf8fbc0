import {
  AppHeader,
  IconTile,
  ListRow,
  QueryBoundary,
  RowGroup,
  ScreenLayout,
  ScrollContent,
  SectionHeading,
  StatStrip,
} from '../../../components';
import { describeLastActivity } from '../../../src/domain/coaching/clients';
import { useClient } from '../../../src/hooks/coaching/useClients';
import { useRefetchActiveQueries } from '../../../src/hooks/useRefetchActiveQueries';
import UserIdentity from '../../shared/account/UserIdentity';
import { CLIENT_LINKS } from './clientLinks';
import ClientPlansSection from './ClientPlansSection';

const ClientOverviewScreen = ({ navigation, route }) => {
  const { memberId } = route.params;
  const clientQuery = useClient(memberId);
  const refetchActiveQueries = useRefetchActiveQueries();

  const renderClient = client => (
    <ScrollContent onRefresh={refetchActiveQueries}>
      <UserIdentity user={client} subtitle={describeLastActivity(client)} />
      <StatStrip
        stats={[
          { label: 'Trained · 7 d', value: `${client.recentWorkoutCount}×` },
          { label: 'PBs · 7 d', value: client.recentPersonalBestCount },
          { label: 'Miss streak', value: client.missedCount },
        ]}
      />
      <ClientPlansSection client={client} />
      <SectionHeading title="Activity" />
      <RowGroup>
        {CLIENT_LINKS.map(({ routeName, icon, tone, ...text }) => (
          <ListRow
            key={routeName}
            {...text}
            leading={<IconTile icon={icon} tone={tone} />}
            onPress={() => navigation.navigate(routeName, { memberId })}
          />
        ))}
      </RowGroup>
    </ScrollContent>
  );

  return (
    <ScreenLayout header={<AppHeader title="Client" />}>
      <QueryBoundary
        query={clientQuery}
        subject="this client"
        skeleton={{ cardHeights: [76, 76], rowCount: 4 }}
      >
        {renderClient}
      </QueryBoundary>
    </ScreenLayout>
  );
};

export default ClientOverviewScreen;
