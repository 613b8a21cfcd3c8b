import { defineStrings } from '@/lib/i18n';

export const { useText } = defineStrings(
  'shell',
  {
    sections: 'Sections',
    tabWithCount: '{{tab}}, {{total}} in progress',
    crashTitle: 'Something went wrong',
    crashMessage: 'Your books and saved notes are still on this device.',
    toLibrary: 'Go to Library',
    notFoundTitle: 'This page does not exist',
    notFoundMessage: 'The link may be mistyped or out of date.',
    elsewhereTitle: 'Kurrasa is open in another tab',
    elsewhereMessage: 'It works in one tab at a time, to keep your books and notes safe.',
    useHere: 'Use here',
    newerTitle: 'Update Kurrasa to continue',
    newerMessage:
      'Your books and notes were saved by a newer version of the app. They are untouched, and open again once you update.',
    unreadableTitle: 'Your data could not be opened',
    unreadableMessage: 'Nothing was changed. Free some space on the device, then try again.',
  },
  {
    sections: 'الأقسام',
    tabWithCount: '{{tab}}، {{total}} قيد التنزيل',
    crashTitle: 'حدث خطأ غير متوقع',
    crashMessage: 'كتبك وملاحظاتك المحفوظة ما زالت على هذا الجهاز.',
    toLibrary: 'الانتقال إلى المكتبة',
    notFoundTitle: 'هذه الصفحة غير موجودة',
    notFoundMessage: 'قد يكون الرابط خاطئًا أو قديمًا.',
    elsewhereTitle: 'كرّاسة مفتوحة في علامة تبويب أخرى',
    elsewhereMessage: 'تعمل كرّاسة في علامة تبويب واحدة فقط، حفاظًا على كتبك وملاحظاتك.',
    useHere: 'المتابعة هنا',
    newerTitle: 'حدّث كرّاسة للمتابعة',
    newerMessage: 'حُفظت كتبك وملاحظاتك بإصدار أحدث من التطبيق. لم يتغير فيها شيء، وستُفتح بعد التحديث.',
    unreadableTitle: 'تعذّر فتح بياناتك',
    unreadableMessage: 'لم يتغير شيء. أفرغ بعض المساحة على الجهاز ثم حاول مرة أخرى.',
  },
);
