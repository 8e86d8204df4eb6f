export const calendar = {
  title: 'تقویم',
  previousMonth: 'ماه قبل',
  nextMonth: 'ماه بعد',
  hasOccurrences: 'یادآوری دارد',
  holiday: 'تعطیل رسمی: {{names}}',
  lunarHolidaysUnknown: 'تعطیلات قمری این ماه را نمی‌دانیم؛ فقط تعطیلات شمسی آمده است.',
  emptyDay: 'در این روز نوبتی در پیش نیست. با دکمهٔ + یادآوری بسازید.',
  pastDay: 'این روز گذشته است. تقویم فقط نوبت‌های پیش رو را نشان می‌دهد.',
  add: 'یادآوری تازه در این روز',
};
