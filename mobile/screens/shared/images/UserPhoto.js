import { UserAvatar } from '../../../components';

const UserPhoto = ({ user, size }) => <UserAvatar name={user.name} size={size} />;

export default UserPhoto;
