import { dialogs } from './dialogs';

/** Set this localStorage key to 'denied' to preview a refused camera permission. */
const CAMERA_PERMISSION_KEY = 'permission:camera';

export const permissions = {
  requestCamera: async () => localStorage.getItem(CAMERA_PERMISSION_KEY) !== 'denied',
  openSettings: async () => {
    const isAllowed = await dialogs.confirmAction({
      title: 'Settings',
      message: 'Allow Topset to use the camera?',
      confirmLabel: 'Allow',
    });
    localStorage.setItem(CAMERA_PERMISSION_KEY, isAllowed ? 'granted' : 'denied');
  },
};
