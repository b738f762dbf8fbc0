import { useState } from 'react';

import {
  ActionButton,
  AppText,
  Column,
  InlineNotice,
  LinkButton,
  PressableArea,
  Row,
  SurfaceCard,
} from '../../../components';
import { useProfileWrites } from '../../../src/hooks/account/useProfileWrites';
import { useImagePicker } from '../../../src/hooks/images/useImagePicker';
import { useImageUpload } from '../../../src/hooks/images/useImageUpload';
import { useAsyncAction } from '../../../src/hooks/useAsyncAction';
import ImageSourceSheet from '../images/ImageSourceSheet';
import ImageViewer from '../images/ImageViewer';
import UserPhoto from '../images/UserPhoto';
import UserName from './UserName';

const REMOVAL_CONFIRMATION = {
  title: 'Remove your photo?',
  message: 'Your initials will show instead.',
  confirmLabel: 'Remove',
  isDestructive: true,
};

const IdentityCard = ({ user }) => {
  const { saveAvatar, removeAvatar } = useProfileWrites();
  const [isViewerOpen, setIsViewerOpen] = useState(false);
  const upload = useImageUpload(saveAvatar);
  const picker = useImagePicker(upload.startUpload);
  const removeAction = useAsyncAction({
    action: removeAvatar,
    confirmation: REMOVAL_CONFIRMATION,
    failureTitle: 'Couldn’t remove your photo',
  });
  const photo = <UserPhoto user={user} size={72} />;

  return (
    <SurfaceCard>
      <Row gap="lg">
        {user.avatarUrl ? (
          <PressableArea label="View photo" onPress={() => setIsViewerOpen(true)}>
            {photo}
          </PressableArea>
        ) : (
          photo
        )}
        <Column isFlexible>
          <UserName name={user.name} />
          <AppText variant="caption" color="textSubtle">
            {user.email}
          </AppText>
        </Column>
      </Row>
      {upload.failureNotice && <InlineNotice {...upload.failureNotice} />}
      <Row gap="lg">
        <Column isFlexible>
          <ActionButton
            isCompact
            variant="tonal"
            icon="camera-outline"
            label={user.avatarUrl ? 'Change photo' : 'Add photo'}
            isLoading={upload.isUploading || removeAction.isRunning}
            onPress={picker.openSheet}
          />
        </Column>
        {user.avatarUrl && (
          <LinkButton
            label="Remove"
            accessibilityLabel="Remove photo"
            color="textSubtle"
            isDisabled={upload.isUploading || removeAction.isRunning}
            onPress={removeAction.run}
          />
        )}
      </Row>
      <ImageSourceSheet picker={picker} title="Profile photo" />
      {isViewerOpen && (
        <ImageViewer
          image={{ url: user.avatarUrl }}
          title="Profile photo"
          onClose={() => setIsViewerOpen(false)}
        />
      )}
    </SurfaceCard>
  );
};

export default IdentityCard;
