import { useNavigation } from '@react-navigation/native';

import {
  Column,
  IconTile,
  ListRow,
  QueryBoundary,
  RowGroup,
  SectionHeading,
} from '../../../components';
import { useAnnouncements } from '../../../src/hooks/announcements/useAnnouncements';
import AnnouncementRow from './AnnouncementRow';

const ROW_COUNT = 3;

const LatestAnnouncements = () => {
  const navigation = useNavigation();
  const query = useAnnouncements();
  const seeAllAction = {
    label: 'See all',
    accessibilityLabel: 'See all announcements',
    onPress: () => navigation.navigate('Announcements'),
  };

  return (
    <Column gap="md">
      <SectionHeading title="From the club" action={query.data?.length > 0 && seeAllAction} />
      <QueryBoundary query={query} subject="club news" skeleton={{ rowCount: ROW_COUNT }} isInline>
        {announcements => (
          <RowGroup>
            {announcements.slice(0, ROW_COUNT).map(announcement => (
              <AnnouncementRow key={announcement.id} announcement={announcement} />
            ))}
            {announcements.length === 0 && (
              <ListRow
                leading={<IconTile icon="megaphone-outline" tone="neutral" />}
                title="No news yet"
                subtitle="Announcements appear here."
              />
            )}
          </RowGroup>
        )}
      </QueryBoundary>
    </Column>
  );
};

export default LatestAnnouncements;
