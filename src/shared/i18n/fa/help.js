import { helpSections } from './helpSections.js';

export const help = {
  title: 'راهنما',
  greeting: 'سلام، من یادانه‌ام',
  question: 'چه چیزی را یادتان بیندازم؟',
  moreTopics: 'بیشتر بدانید',
  exampleTitle: 'نمونه',
  useExample: 'همین را بساز',
  openSettings: 'دیدن وضعیت اعلان‌ها',
  topics: {
    modes: {
      title: 'یادآوری سریع',
      subtitle: 'یک عنوان و یک زمان',
      intro: 'همان‌طور که می‌گویید، بنویسید',
    },
    repeats: {
      title: 'تکرارها',
      subtitle: 'از هر ساعت تا هر سال',
      intro: 'همه را با تقویم شمسی می‌شمارم',
    },
    contacts: { title: 'مخاطبان', subtitle: 'تماس از دل یادداشت', intro: 'دنبال شماره نگردید' },
    missedAlerts: {
      title: 'اعلان نمی‌آید؟',
      subtitle: 'باتری و دسترسی‌ها',
      intro: 'بیایید یکی‌یکی نگاه کنیم',
    },
    endsAndAdvanceAlerts: {
      title: 'پایان و یادآوری زودتر',
      subtitle: 'قسط، چک و دورهٔ دارو',
      intro: 'شمردن نوبت‌ها با من',
    },
    shortMonths: {
      title: 'ماه‌های کوتاه و ۳۰ اسفند',
      subtitle: 'وقتی آن روز در ماه نیست',
      intro: 'هیچ ماهی جا نمی‌ماند',
    },
    snoozeAndPause: {
      title: 'تعویق، توقف و ویرایش',
      subtitle: 'الان وقتش نیست؟',
      intro: 'بعداً دوباره می‌گویم',
    },
    calendarAndSearch: {
      title: 'تقویم و جست‌وجو',
      subtitle: 'یک ماه در یک نگاه',
      intro: 'هر یادآوری را زود پیدا کنید',
    },
    backup: {
      title: 'پشتیبان‌گیری و بازیابی',
      subtitle: 'برای گوشی تازه',
      intro: 'یادآوری‌ها را با خودتان ببرید',
    },
    privacy: {
      title: 'حریم خصوصی',
      subtitle: 'بدون حساب و اینترنت',
      intro: 'یادآوری‌هایتان به دست ما نمی‌رسد',
    },
  },
  sections: helpSections,
  examples: {
    hourly: 'آنتی‌بیوتیک',
    daily: 'آب دادن به گلدان‌ها',
    weekly: 'خرید هفتگی',
    weekdays: 'کلاس زبان',
    monthly: 'شارژ ساختمان',
    lastDay: 'اجارهٔ خانه',
    nthWeekday: 'دورهمی خانوادگی',
    yearly: 'تمدید بیمهٔ ماشین',
    occurrenceLimit: 'قسط وام',
    advanceAlerts: 'سررسید چک',
    missingDay: 'گزارش ماهانه',
    leapDay: 'تولد',
  },
};
