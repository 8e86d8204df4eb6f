export const alerts = {
  actions: { snooze: '{{minutes, digits}} دقیقه بعد', done: 'انجام شد' },
  channelName: 'یادآوری با صدای {{melody}}',
  advanceTitle: '{{duration}} مانده به {{title}}',
  snoozed: 'پس از تعویق',
  refillNotice: 'برای ادامهٔ یادآوری‌ها، یادانه را باز کنید',
  test: {
    title: 'اعلان آزمایشی',
    body: 'یادآوری‌های شما به همین شکل نمایش داده می‌شوند.',
  },
};
