export const createFakeHaptics = () => ({ playImpact: jest.fn(), playSuccess: jest.fn() });
