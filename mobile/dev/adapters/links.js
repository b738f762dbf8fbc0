/** A `CustomEvent` of this type on `window` delivers the URL in its `detail` to the running app. */
export const LINK_EVENT_TYPE = 'topset:link';

export const links = {
  getInitialUrl: async () => new URLSearchParams(location.search).get('link'),
  subscribe: listener => {
    const handleLink = event => listener(event.detail);
    addEventListener(LINK_EVENT_TYPE, handleLink);
    return () => removeEventListener(LINK_EVENT_TYPE, handleLink);
  },
  openUrl: async url => {
    // A browser cannot open topset:// URLs, so the stand-in consent page posts its link back.
    const openedWindow = window.open(url, '_blank');
    addEventListener('message', ({ source, data }) => {
      if (source === openedWindow && data.link) {
        dispatchEvent(new CustomEvent(LINK_EVENT_TYPE, { detail: data.link }));
        openedWindow.close();
      }
    });
  },
};
