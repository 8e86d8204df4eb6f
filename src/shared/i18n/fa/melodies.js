export const melodies = {
  title: 'صدای زنگ',
  play: 'پخش {{name}}',
  stop: 'توقف {{name}}',
  default: 'پیش‌فرض',
  hint: 'روی هر صدا بزنید تا بشنوید، و دایرهٔ کنارش را بزنید تا انتخاب شود.',
  descriptions: {
    santur: 'گرم و آشنا',
    chime: 'کوتاه و روشن',
    rain: 'آرام',
    dawn: 'کم‌کم بلند می‌شود',
    nowruz: 'شاد',
    reveille: 'بلند و پیوسته',
  },
};
