import {
  ActionButton,
  EmptyState,
  IconTile,
  ListRow,
  QueryBoundary,
  RecordList,
  ScreenLayout,
  StatusBadge,
  TabHeader,
} from '../../../components';
import { useStaffAnnouncements } from '../../../src/hooks/announcements/useStaffAnnouncements';
import { formatDayInline } from '../../../src/utils/dates';
import AccountButton from '../../shared/account/AccountButton';

const StaffAnnouncementRow = ({ announcement, onPress }) => {
  const { title, published, publishedAt, pushSent, createdAt } = announcement;
  return published ? (
    <ListRow
      leading={<IconTile icon="megaphone" />}
      title={title}
      subtitle={`Published ${formatDayInline(publishedAt)}${pushSent ? ' · push sent' : ''}`}
      onPress={onPress}
    />
  ) : (
    <ListRow
      leading={<IconTile icon="create-outline" tone="neutral" />}
      title={title}
      subtitle={`Started ${formatDayInline(createdAt)}`}
      trailing={<StatusBadge label="Draft" />}
      onPress={onPress}
    />
  );
};

const StaffAnnouncementsScreen = ({ navigation }) => {
  const query = useStaffAnnouncements();
  const openEditor = announcement => navigation.navigate('AnnouncementEditor', { announcement });
  const newAction = { label: 'New announcement', icon: 'add', onPress: openEditor };

  return (
    <ScreenLayout header={<TabHeader title="Announcements" actions={<AccountButton />} />}>
      <QueryBoundary query={query} subject="announcements" skeleton={{ rowCount: 7 }}>
        {announcements => (
          <RecordList
            query={query}
            items={announcements}
            renderItem={item => (
              <StaffAnnouncementRow announcement={item} onPress={() => openEditor(item)} />
            )}
            header={announcements.length > 0 && <ActionButton variant="tonal" {...newAction} />}
            emptyState={
              <EmptyState
                icon="megaphone-outline"
                title="Nothing posted yet"
                message="Tell members about events, new equipment and opening hours."
                action={newAction}
              />
            }
          />
        )}
      </QueryBoundary>
    </ScreenLayout>
  );
};

export default StaffAnnouncementsScreen;
