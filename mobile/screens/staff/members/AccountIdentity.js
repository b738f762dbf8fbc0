import { AppText, Column, Row } from '../../../components';
import UserPhoto from '../../shared/images/UserPhoto';

const AccountIdentity = ({ account, subtitle, photoSize }) => (
  <Row gap="lg">
    <UserPhoto user={account} size={photoSize} />
    <Column isFlexible gap="xs">
      <AppText variant="heading">{account.name}</AppText>
      <AppText color="textSubtle">{subtitle}</AppText>
    </Column>
  </Row>
);

export default AccountIdentity;
