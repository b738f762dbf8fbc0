// A page cannot change the display's brightness.
export const brightness = { getLevel: async () => 1, setLevel: () => {} };
