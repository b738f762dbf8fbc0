import { createRoot } from 'react-dom/client';

import SystemDialog from './SystemDialog';

export const dialogs = {
  confirmAction: async ({ message, ...dialogProps }) => {
    const container = document.body.appendChild(document.createElement('div'));
    const root = createRoot(container);
    const isConfirmed = await new Promise(resolve => {
      root.render(
        <SystemDialog
          {...dialogProps}
          onConfirm={() => resolve(true)}
          onCancel={() => resolve(false)}
        >
          <p>{message}</p>
        </SystemDialog>,
      );
    });
    root.unmount();
    container.remove();
    return isConfirmed;
  },
};
