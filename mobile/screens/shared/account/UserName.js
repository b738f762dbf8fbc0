import { AppText } from '../../../components';

const MAX_HEADING_LENGTH = 22;

/** A name beside a large photo. A long name uses smaller type. */
const UserName = ({ name, ...textProps }) => (
  <AppText variant={name.length > MAX_HEADING_LENGTH ? 'bodyStrong' : 'heading'} {...textProps}>
    {name}
  </AppText>
);

export default UserName;
