import { IconTile, ListRow } from '../../../components';

const DetailRow = ({ icon, label, value, placeholder = 'Not added' }) => (
  <ListRow
    leading={<IconTile icon={icon} tone={value ? 'primary' : 'neutral'} />}
    title={label}
    subtitle={value ?? placeholder}
    subtitleLineLimit={0}
  />
);

export default DetailRow;
