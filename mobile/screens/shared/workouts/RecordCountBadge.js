import { StatusBadge } from '../../../components';

const RecordCountBadge = ({ count = 1 }) => (
  <StatusBadge tone="personalBest" icon="trophy" label={count === 1 ? 'PB' : `${count} PBs`} />
);

export default RecordCountBadge;
