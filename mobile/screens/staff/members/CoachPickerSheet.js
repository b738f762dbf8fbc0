import { useNavigation } from '@react-navigation/native';

import {
  ActionButton,
  AppIcon,
  BottomSheet,
  EmptyState,
  ListRow,
  QueryBoundary,
  RecordList,
} from '../../../components';
import { useActiveCoaches } from '../../../src/hooks/accounts/useAccounts';
import UserPhoto from '../../shared/images/UserPhoto';

const CoachPickerSheet = ({ selectedId, onSelect, onClose }) => {
  const navigation = useNavigation();
  const coachesQuery = useActiveCoaches();

  const selectCoach = coachId => {
    onClose();
    onSelect(coachId);
  };

  const inviteCoach = () => {
    onClose();
    navigation.navigate('Invite', { role: 'coach' });
  };

  const renderCoach = coach => (
    <ListRow
      leading={<UserPhoto user={coach} />}
      title={coach.name}
      subtitle={coach.invitation ? 'Hasn’t joined yet' : coach.email}
      trailing={
        coach.id === selectedId ? (
          <AppIcon name="checkmark-circle" size={24} color="primary" label="Current coach" />
        ) : (
          <AppIcon name="ellipse-outline" size={24} color="textSubtle" />
        )
      }
      onPress={() => selectCoach(coach.id)}
    />
  );

  return (
    <BottomSheet title="Choose a coach" onClose={onClose}>
      <QueryBoundary query={coachesQuery} subject="coaches" skeleton={{ rowCount: 3 }}>
        {coaches => (
          <RecordList
            items={coaches}
            renderItem={renderCoach}
            footer={
              selectedId && (
                <ActionButton
                  variant="danger"
                  label="Remove coach"
                  onPress={() => selectCoach(null)}
                />
              )
            }
            emptyState={
              <EmptyState
                icon="people-outline"
                title="No coaches yet"
                message="Invite a coach, then assign them here."
                action={{ label: 'Invite a coach', icon: 'person-add', onPress: inviteCoach }}
              />
            }
          />
        )}
      </QueryBoundary>
    </BottomSheet>
  );
};

export default CoachPickerSheet;
