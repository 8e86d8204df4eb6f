export const common = {
  number: '{{value, digits}}',
  listSeparator: '، ',
  lastListSeparator: ' و ',
  back: 'بازگشت',
  cancel: 'انصراف',
  close: 'بستن',
  save: 'ذخیره',
  retry: 'تلاش دوباره',
  openSystemSettings: 'رفتن به تنظیمات',
  clearSearch: 'پاک کردن جست‌وجو',
  loading: 'در حال بارگذاری',
  increase: 'زیاد کردن {{label}}',
  decrease: 'کم کردن {{label}}',
  actionFailed: 'انجام نشد. دوباره تلاش کنید.',
  renderError: {
    title: 'مشکلی پیش آمد',
    message: 'این صفحه باز نشد. یادآوری‌های شما سر جایشان هستند.',
  },
  databaseError: {
    title: 'یادآوری‌ها باز نشد',
    message: 'چیزی پاک نشده است. اگر حافظهٔ گوشی پر است، کمی جا باز کنید و دوباره تلاش کنید.',
  },
};
