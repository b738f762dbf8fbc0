import { AppText, Column, Row } from '../../../components';
import UserPhoto from '../images/UserPhoto';
import UserName from './UserName';

const UserIdentity = ({ user, subtitle, photoSize = 64 }) => (
  <Row gap="lg">
    <UserPhoto user={user} size={photoSize} />
    <Column isFlexible>
      <UserName name={user.name} role="heading" />
      <AppText color="textSubtle">{subtitle}</AppText>
    </Column>
  </Row>
);

export default UserIdentity;
