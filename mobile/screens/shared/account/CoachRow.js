import { IconTile } from '../../../components';
import UserPhoto from '../images/UserPhoto';
import DetailRow from './DetailRow';

const CoachRow = ({ coach, control }) => (
  <DetailRow
    leading={coach ? <UserPhoto user={coach} /> : <IconTile icon="person" tone="neutral" />}
    label="Coach"
    value={coach?.name}
    placeholder="Not assigned yet"
    control={control}
  />
);

export default CoachRow;
