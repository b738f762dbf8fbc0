import { useState } from 'react';

import IconButton from '../primitives/IconButton';
import ActionSheet from './ActionSheet';

/** An ellipsis button that opens an `ActionSheet` with `actions`. */
const OverflowMenu = ({ title, actions }) => {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <IconButton
        icon="ellipsis-horizontal"
        size={20}
        color="textSubtle"
        label={`Options for ${title}`}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && <ActionSheet title={title} actions={actions} onClose={() => setIsOpen(false)} />}
    </>
  );
};

export default OverflowMenu;
