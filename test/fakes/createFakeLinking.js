const SETTINGS_PAGES = {
  android: ['app', 'notifications', 'exactAlarms', 'battery'],
  ios: ['app', 'notifications'],
};

/** `platform` is 'android' (version 12 or later) or 'ios'. */
export function createFakeLinking({ platform }) {
  const settingsPages = SETTINGS_PAGES[platform];
  const openedUrls = [];
  const openedSettingsPages = [];
  let canOpenUrls = true;
  return {
    async openUrl(url) {
      if (canOpenUrls) openedUrls.push(url);
      return canOpenUrls;
    },
    settingsPages,
    async openSettings(page) {
      if (!settingsPages.includes(page)) throw new RangeError(`Unsupported settings page: ${page}`);
      openedSettingsPages.push(page);
    },

    openedUrls,
    openedSettingsPages,
    setCanOpenUrls(nextCanOpenUrls) {
      canOpenUrls = nextCanOpenUrls;
    },
  };
}
