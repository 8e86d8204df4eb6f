export const STACK_SCREEN_OPTIONS = {
  headerShown: false,
  // iOS 26 would take a swipe anywhere on the screen, such as the calendar's, for Back.
  fullScreenGestureEnabled: false,
};
