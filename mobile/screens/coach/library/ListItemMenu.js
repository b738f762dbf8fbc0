import { OverflowMenu } from '../../../components';

/** The options of the item at `index` in a list of `itemCount`. `onMove` receives its new index. */
const ListItemMenu = ({ title, index, itemCount, removeLabel, onMove, onRemove }) => (
  <OverflowMenu
    title={title}
    actions={[
      index > 0 && { label: 'Move earlier', icon: 'arrow-up', onPress: () => onMove(index - 1) },
      index < itemCount - 1 && {
        label: 'Move later',
        icon: 'arrow-down',
        onPress: () => onMove(index + 1),
      },
      { label: removeLabel, icon: 'trash', isDestructive: true, onPress: onRemove },
    ]}
  />
);

export default ListItemMenu;
