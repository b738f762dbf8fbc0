import { AppText, IconTile, ListRow } from '../../../components';

/** A `label` above its `value`. Other props go to the `ListRow`. */
const DetailRow = ({ icon, label, value, placeholder = 'Not added', ...rowProps }) => (
  <ListRow
    leading={<IconTile icon={icon} tone={value ? 'primary' : 'neutral'} />}
    title={label}
    titleVariant="caption"
    titleColor="textSubtle"
    subtitle={
      value ? (
        <AppText variant="bodyStrong">{value}</AppText>
      ) : (
        <AppText color="textSubtle">{placeholder}</AppText>
      )
    }
    subtitleLineLimit={0}
    {...rowProps}
  />
);

export default DetailRow;
