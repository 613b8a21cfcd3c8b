import { defineStrings } from '@/lib/i18n';

export const { useText } = defineStrings(
  'settings',
  {
    chooseGrade: 'Choose your grade',
    welcome: 'Download your schoolbooks once, then read and write in them with no connection.',
    changeLater: 'You can change your grade later in Settings.',
    keepsBooks: 'Books and notes from other grades stay on this device.',
    school: 'School',
    grade: 'Grade',
    wifiOnly: 'Wi-Fi only',
    wifiOnlyDetail: 'Downloads wait for Wi-Fi and use no mobile data.',
    display: 'Display',
    language: 'Language',
    appearance: 'Appearance',
    system: 'Auto',
    day: 'Day',
    night: 'Night',
    about: 'About',
    help: 'Help',
    licences: 'Credits and licences',
    version: 'Kurrasa {{version}}',
  },
  {
    chooseGrade: 'اختر صفّك',
    welcome: 'نزّل كتبك المدرسية مرة واحدة، ثم اقرأها واكتب فيها دون اتصال.',
    changeLater: 'يمكنك تغيير الصف لاحقًا من الإعدادات.',
    keepsBooks: 'تبقى كتب الصفوف الأخرى وملاحظاتها على هذا الجهاز.',
    school: 'المدرسة',
    grade: 'الصف',
    wifiOnly: 'عبر Wi-Fi فقط',
    wifiOnlyDetail: 'تنتظر التنزيلات شبكة Wi-Fi ولا تستهلك بيانات الجوال.',
    display: 'العرض',
    language: 'اللغة',
    appearance: 'المظهر',
    system: 'تلقائي',
    day: 'نهاري',
    night: 'ليلي',
    about: 'حول التطبيق',
    help: 'المساعدة',
    licences: 'الشكر والتراخيص',
    version: 'كرّاسة {{version}}',
  },
);

/** Each language under its own name, so that a reader of either can find it. */
export const LANGUAGE_NAMES = { en: 'English', ar: 'العربية' } as const;
