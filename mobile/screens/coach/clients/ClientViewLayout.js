import { AppHeader, QueryBoundary, ScreenLayout } from '../../../components';
import { useClient } from '../../../src/hooks/coaching/useClients';
import { getFirstName } from '../../../src/utils/text';

/** The frame of a coach's read-only view of one member. Without access, the access error replaces `children`. */
const ClientViewLayout = ({ memberId, title, footer, children }) => {
  const clientQuery = useClient(memberId);
  const firstName = clientQuery.data && getFirstName(clientQuery.data.name);

  return (
    <ScreenLayout
      header={<AppHeader title={firstName ? `${title} · ${firstName}` : title} />}
      footer={footer}
    >
      <QueryBoundary query={clientQuery} subject="this client">
        {() => children}
      </QueryBoundary>
    </ScreenLayout>
  );
};

export default ClientViewLayout;
