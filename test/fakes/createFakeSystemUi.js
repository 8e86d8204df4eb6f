export function createFakeSystemUi() {
  let isSplashScreenVisible = true;
  let appliedTheme = null;
  return {
    async hideSplashScreen() {
      isSplashScreenVisible = false;
    },
    async applyTheme(theme) {
      appliedTheme = theme;
    },

    isSplashScreenVisible: () => isSplashScreenVisible,
    getAppliedTheme: () => appliedTheme,
  };
}
