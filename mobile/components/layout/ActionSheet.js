import IconTile from '../primitives/IconTile';
import BottomSheet from './BottomSheet';
import ListRow from './ListRow';
import RowGroup from './RowGroup';
import ScrollContent from './ScrollContent';

/** `actions` is a list of `{label, icon, subtitle?, isDestructive?, onPress}`; falsy items are skipped. */
const ActionSheet = ({ title, actions, onClose }) => (
  <BottomSheet title={title} onClose={onClose}>
    <ScrollContent>
      <RowGroup>
        {actions.filter(Boolean).map(({ label, subtitle, icon, isDestructive, onPress }) => (
          <ListRow
            key={label}
            label={label}
            leading={<IconTile icon={icon} tone={isDestructive ? 'danger' : 'primary'} />}
            title={label}
            titleColor={isDestructive ? 'danger' : 'textPrimary'}
            subtitle={subtitle}
            onPress={() => {
              onClose();
              onPress();
            }}
          />
        ))}
      </RowGroup>
    </ScrollContent>
  </BottomSheet>
);

export default ActionSheet;
