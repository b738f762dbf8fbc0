export const createFakeKeychain = () => {
  let storedSecret = null;
  return {
    readSecret: async () => storedSecret,
    writeSecret: async secret => {
      storedSecret = secret;
    },
    deleteSecret: async () => {
      storedSecret = null;
    },
  };
};
