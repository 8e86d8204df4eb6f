export const settings = {
  title: 'تنظیمات',
  sections: { notifications: 'اعلان‌ها', defaults: 'پیش‌فرض‌ها', display: 'نمایش' },
  status: {
    granted: 'اعلان‌ها روشن است',
    denied: 'تا روشنشان نکنید، یادآوری‌ها زنگ نمی‌زنند.',
    scheduledUntil: 'تا {{date}} زمان‌بندی شده است.',
    nothingScheduled: 'فعلاً اعلانی در پیش نیست.',
    hasMore: 'نوبت‌های بعدی با هر بار باز کردن یادانه اضافه می‌شود.',
  },
  test: {
    title: 'اعلان آزمایشی',
    sent: 'اعلان آزمایشی فرستاده شد',
    denied: 'اول اعلان‌ها را روشن کنید.',
  },
  systemPages: {
    notifications: 'تنظیمات اعلان گوشی',
    exactAlarms: 'زنگ دقیق',
    battery: 'مصرف باتری',
  },
  defaultTime: 'ساعت',
  defaultTimeHint: 'وقتی فقط روز را انتخاب کنید، یادآوری در این ساعت زنگ می‌زند.',
  digitSample: '۱۲۳',
  digitStyle: 'نمایش اعداد',
  digitStyles: { fa: 'اعداد فارسی', latin: 'اعداد لاتین' },
  colorScheme: 'ظاهر',
  colorSchemes: { system: 'خودکار', light: 'روشن', dark: 'تیره' },
  version: 'یادانه، نسخهٔ {{version, digits}}',
};
