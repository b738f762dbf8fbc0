import {
  AppHeader,
  EmptyState,
  QueryBoundary,
  RecordList,
  ScreenLayout,
} from '../../../components';
import { useAnnouncements } from '../../../src/hooks/announcements/useAnnouncements';
import AnnouncementRow from './AnnouncementRow';
import ClubNewsPrompt from './ClubNewsPrompt';

const AnnouncementListScreen = () => {
  const query = useAnnouncements();
  return (
    <ScreenLayout header={<AppHeader title="Announcements" />}>
      <QueryBoundary query={query} subject="announcements" skeleton={{ rowCount: 7 }}>
        {announcements => (
          <RecordList
            query={query}
            items={announcements}
            renderItem={announcement => <AnnouncementRow announcement={announcement} hasExcerpt />}
            header={<ClubNewsPrompt />}
            emptyState={
              <EmptyState
                icon="megaphone-outline"
                title="No announcements yet"
                message="News from your club appears here."
              />
            }
          />
        )}
      </QueryBoundary>
    </ScreenLayout>
  );
};

export default AnnouncementListScreen;
