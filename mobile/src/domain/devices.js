export const HEALTH_STORE = 'healthstore';

/** An error whose `code` selects a message, as an `ApiError`'s does. */
export const createDeviceError = (code, message) => Object.assign(new Error(message), { code });

export const canSync = link => link.isConfigured && link.status === 'connected';

export const needsReconnection = link => link.isConfigured && link.status === 'expired';
