import {
  EmptyState,
  QueryBoundary,
  ScreenLayout,
  ScrollContent,
  TabHeader,
} from '../../../components';
import { useClients } from '../../../src/hooks/coaching/useClients';
import AccountButton from '../../shared/account/AccountButton';
import ClientSections from './ClientSections';

const AssignedMembersScreen = ({ navigation }) => {
  const clientsQuery = useClients();

  return (
    <ScreenLayout header={<TabHeader title="Clients" actions={<AccountButton />} />}>
      <QueryBoundary
        query={clientsQuery}
        subject="your clients"
        skeleton={{ cardHeights: [76], rowCount: 6 }}
      >
        {clients =>
          clients.length > 0 ? (
            <ClientSections clients={clients} onRefresh={clientsQuery.refetch} />
          ) : (
            <ScrollContent onRefresh={clientsQuery.refetch}>
              <EmptyState
                icon="people-outline"
                title="No clients yet"
                message="Club staff assign members to you. Have a plan ready for the first one."
                action={{
                  label: 'Create a plan',
                  icon: 'add',
                  onPress: () => navigation.navigate('PlanEditor'),
                }}
              />
            </ScrollContent>
          )
        }
      </QueryBoundary>
    </ScreenLayout>
  );
};

export default AssignedMembersScreen;
