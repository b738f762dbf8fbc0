import { UserAvatar } from '../../../components';
import { useAvatarUri } from '../../../src/hooks/images/useImageUri';

/** `user` is `{id, name, avatarUrl}`. The initials show until the avatar has loaded. */
const UserPhoto = ({ user, size }) => {
  const uri = useAvatarUri(user);
  return <UserAvatar name={user.name} imageSource={uri && { uri }} size={size} />;
};

export default UserPhoto;
