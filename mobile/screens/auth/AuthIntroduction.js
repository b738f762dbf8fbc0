import { AppText, Column, IconTile } from '../../components';

const AuthIntroduction = ({ icon, title, message }) => (
  <Column gap="sm">
    <IconTile icon={icon} />
    <AppText variant="title" role="heading">
      {title}
    </AppText>
    <AppText color="textSubtle">{message}</AppText>
  </Column>
);

export default AuthIntroduction;
