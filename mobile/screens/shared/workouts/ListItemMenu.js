import { OverflowMenu } from '../../../components';

/**
 * The options of the item at `index` in an ordered list, after its own `actions`. `onMove` receives
 * its new index.
 */
const ListItemMenu = ({ title, index, isLast, actions = [], removeLabel, onMove, onRemove }) => (
  <OverflowMenu
    title={title}
    actions={[
      ...actions,
      index > 0 && { label: 'Move earlier', icon: 'arrow-up', onPress: () => onMove(index - 1) },
      !isLast && { label: 'Move later', icon: 'arrow-down', onPress: () => onMove(index + 1) },
      { label: removeLabel, icon: 'trash', isDestructive: true, onPress: onRemove },
    ]}
  />
);

export default ListItemMenu;
