import { StyleSheet } from 'react-native';

import {
  AppHeader,
  AppText,
  Column,
  EmptyState,
  IconTile,
  QueryBoundary,
  Row,
  ScreenLayout,
  ScrollContent,
  SurfaceCard,
} from '../../../components';
import {
  useAnnouncement,
  useMarkAnnouncementRead,
} from '../../../src/hooks/announcements/useAnnouncements';
import { useCurrentUser } from '../../../src/hooks/useCurrentUser';
import { formatLongDate, formatTime } from '../../../src/utils/dates';
import ClubNewsPrompt from './ClubNewsPrompt';

const AnnouncementArticle = ({ announcement }) => {
  const { club } = useCurrentUser();
  const { title, body, publishedAt } = announcement;
  useMarkAnnouncementRead(announcement);

  return (
    <>
      <AppText variant="title" role="heading" selectable>
        {title}
      </AppText>
      <SurfaceCard>
        <Row gap="md">
          <IconTile icon="megaphone" />
          <Column isFlexible>
            <AppText variant="bodyStrong">{club.name}</AppText>
            <AppText variant="caption" color="textSubtle">
              {formatLongDate(publishedAt)} · {formatTime(publishedAt)}
            </AppText>
          </Column>
        </Row>
        <AppText selectable style={styles.body}>
          {body}
        </AppText>
      </SurfaceCard>
      <ClubNewsPrompt />
    </>
  );
};

const AnnouncementScreen = ({ navigation, route }) => {
  const query = useAnnouncement(route.params.announcementId);
  return (
    <ScreenLayout header={<AppHeader title="Announcement" />}>
      <QueryBoundary
        query={query}
        subject="this announcement"
        skeleton={{ cardHeights: [72, 240], rowCount: 0 }}
      >
        {announcement => (
          <ScrollContent gap="lg" onRefresh={query.refetch}>
            {announcement ? (
              <AnnouncementArticle announcement={announcement} />
            ) : (
              <EmptyState
                icon="megaphone-outline"
                tone="neutral"
                title="No longer available"
                message="The club has taken this one down."
                action={{ label: 'Go back', onPress: navigation.goBack }}
              />
            )}
          </ScrollContent>
        )}
      </QueryBoundary>
    </ScreenLayout>
  );
};

const styles = StyleSheet.create({
  body: { fontSize: 16, lineHeight: 24 },
});

export default AnnouncementScreen;
