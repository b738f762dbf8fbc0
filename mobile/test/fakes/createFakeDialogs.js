export const createFakeDialogs = () => {
  const openDialogs = [];
  return {
    confirmAction: ({ cancelLabel = 'Cancel', ...options }) =>
      new Promise(resolve => openDialogs.push({ options: { ...options, cancelLabel }, resolve })),
    getOpenDialog: () => openDialogs.at(-1)?.options ?? null,
    pressButton: label => {
      const { options, resolve } = openDialogs.pop();
      const { confirmLabel, cancelLabel } = options;
      if (label !== confirmLabel && label !== cancelLabel) {
        throw new Error(`label must be "${confirmLabel}" or "${cancelLabel}", got "${label}"`);
      }
      resolve(label === confirmLabel);
    },
  };
};
