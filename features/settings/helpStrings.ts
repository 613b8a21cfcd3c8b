import { defineStrings } from '@/lib/i18n';

/** Each topic with its questions. A question's answer is under its name plus "Answer". */
export const HELP_TOPICS = [
  { topic: 'books', questions: ['stopped', 'data', 'space', 'corrupt', 'edition'] },
  { topic: 'reading', questions: ['ink', 'search', 'aloud'] },
  { topic: 'lessons', questions: ['record', 'share'] },
  { topic: 'device', questions: ['card', 'missing', 'privacy'] },
] as const;

export const { useText: useHelpText } = defineStrings(
  'help',
  {
    books: 'Getting books',
    stopped: 'My download stopped. Must I start again?',
    stoppedAnswer:
      'No. What has arrived is kept, even if the phone restarts. The download carries on a few seconds after the connection returns, or at once when you tap Resume.',
    data: 'How do I save mobile data?',
    dataAnswer:
      'Turn on “Wi-Fi only” in Settings, and downloads wait for Wi-Fi. A downloaded book needs no data at all. Only simulations always need a connection.',
    space: 'Why does a book need more space than its size?',
    spaceAnswer:
      'Some books arrive packed. While one is unpacked, both the packed file and the book are on your phone. The packed file is deleted straight afterwards.',
    corrupt: 'What does “Corrupt” mean?',
    corruptAnswer:
      'The file is damaged or cannot be opened, and its row in Downloads says why. Tap Retry to fetch it again, or delete it. Your notes and ink stay either way. If it happens every time, the ministry’s own file is at fault: tell your school.',
    edition: 'What happens to my notes when a book is updated?',
    editionAnswer:
      'Notes and ink stay on the same page numbers. If the new edition is shorter, those beyond its end are kept and marked as orphaned. You can read the old edition until the new one is ready.',

    reading: 'Reading',
    ink: 'How do I write on a page?',
    inkAnswer:
      'Tap the pencil beside the page number, then choose Pen or Highlighter. One finger draws; two fingers move and zoom. Ink is saved when you tap Save or turn the page.',
    search: 'Why does search find nothing in some books?',
    searchAnswer:
      'A scanned book holds pictures of its pages, with no text to search or read aloud. A book you have just downloaded also takes a moment to become searchable.',
    aloud: 'Where is Read aloud?',
    aloudAnswer:
      'In the tools of the English books for grades 10, 11 and 12. It uses the phone’s English voice. If you hear nothing, install one under text-to-speech in the phone’s settings.',

    lessons: 'Recording lessons',
    record: 'What does a recording hold?',
    recordAnswer:
      'With the camera: the pages you turn, what you draw, your face and your voice. With the microphone only: your voice and a picture of the page. It stops and is kept after 30 minutes, when storage runs low, or when you leave the app.',
    share: 'How do I put a lesson on YouTube?',
    shareAnswer:
      'Open the recording in Notes, tap Share and choose the YouTube app. It takes only lessons recorded with the camera. Kurrasa never signs in for you. Afterwards you can edit the note and paste the video’s link into it.',

    device: 'Storage and privacy',
    card: 'How do I keep books on my SD card?',
    cardAnswer:
      'With a card in your Android phone, set the storage location to External in Settings. Each book is copied and checked before the original is deleted.',
    missing: 'Why does a book say “Missing”?',
    missingAnswer: 'It is on an SD card that is not in the phone. Put the card back and the book returns.',
    privacy: 'Who can see my notes?',
    privacyAnswer:
      'Only people who use this device. Kurrasa has no accounts and sends your work nowhere. The phone’s own backup may include your notes, but not your books. Uninstalling the app deletes everything in it.',
  },
  {
    books: 'الحصول على الكتب',
    stopped: 'توقف التنزيل. هل أبدأ من جديد؟',
    stoppedAnswer:
      'لا. ما نُزّل يبقى محفوظًا حتى لو أُعيد تشغيل الهاتف. يُستأنف التنزيل بعد ثوانٍ من عودة الاتصال، أو فورًا عند الضغط على «استئناف».',
    data: 'كيف أوفّر بيانات الجوال؟',
    dataAnswer:
      'فعّل «عبر Wi-Fi فقط» في الإعدادات لتنتظر التنزيلات شبكة Wi-Fi. الكتاب المنزّل لا يستهلك أي بيانات، والمحاكاة وحدها تحتاج إلى اتصال دائمًا.',
    space: 'لماذا يحتاج الكتاب إلى مساحة أكبر من حجمه؟',
    spaceAnswer:
      'تصل بعض الكتب مضغوطة. وأثناء فك الضغط يكون الملف المضغوط والكتاب معًا على هاتفك، ثم يُحذف الملف المضغوط مباشرة.',
    corrupt: 'ما معنى «تالف»؟',
    corruptAnswer:
      'الملف معطوب أو يتعذّر فتحه، والسبب مذكور تحت اسمه في التنزيلات. اضغط «إعادة المحاولة» لتنزيله من جديد أو احذفه، وستبقى ملاحظاتك وكتاباتك في الحالتين. إن تكرر ذلك كل مرة فالخلل في ملف الوزارة نفسه، فأبلغ مدرستك.',
    edition: 'ماذا يحدث لملاحظاتي عند تحديث الكتاب؟',
    editionAnswer:
      'تبقى الملاحظات والكتابات على أرقام الصفحات نفسها. وإن كانت الطبعة الجديدة أقصر فيُحفظ ما بعد نهايتها مع تنبيه. يمكنك قراءة الطبعة القديمة إلى أن تجهز الجديدة.',

    reading: 'القراءة',
    ink: 'كيف أكتب على الصفحة؟',
    inkAnswer:
      'اضغط رمز القلم بجانب رقم الصفحة، ثم اختر «قلم» أو «قلم تظليل». ارسم بإصبع واحد، وحرّك وكبّر بإصبعين. تُحفظ كتاباتك عند الضغط على «حفظ» أو قلب الصفحة.',
    search: 'لماذا لا يجد البحث شيئًا في بعض الكتب؟',
    searchAnswer:
      'الكتاب الممسوح ضوئيًا صور لصفحاته، وليس فيه نص للبحث أو للقراءة الصوتية. كما يحتاج الكتاب المنزّل حديثًا إلى لحظات حتى يصبح قابلًا للبحث.',
    aloud: 'أين أجد القراءة الصوتية؟',
    aloudAnswer:
      'في أدوات كتب اللغة الإنجليزية للصفوف 10 و11 و12. وهي تستخدم الصوت الإنجليزي في هاتفك، فإن لم تسمع شيئًا فثبّته من «تحويل النص إلى كلام» في إعدادات الهاتف.',

    lessons: 'تسجيل الدروس',
    record: 'ماذا يتضمن التسجيل؟',
    recordAnswer:
      'مع الكاميرا: الصفحات التي تقلبها وما ترسمه ووجهك وصوتك. ومع الميكروفون وحده: صوتك وصورة للصفحة. يتوقف التسجيل ويُحفظ بعد 30 دقيقة، أو عند قرب امتلاء المساحة، أو عند مغادرة التطبيق.',
    share: 'كيف أنشر درسًا على يوتيوب؟',
    shareAnswer:
      'افتح التسجيل في الملاحظات واضغط «مشاركة» ثم اختر تطبيق يوتيوب، وهو لا يقبل إلا الدروس المسجّلة بالكاميرا. لا تسجّل كرّاسة الدخول نيابة عنك. يمكنك بعد ذلك تعديل الملاحظة ولصق رابط الفيديو فيها.',

    device: 'التخزين والخصوصية',
    card: 'كيف أحفظ الكتب على بطاقة الذاكرة؟',
    cardAnswer:
      'ضع البطاقة في هاتف أندرويد، ثم اختر «خارجي» تحت «مكان التخزين» في الإعدادات. يُنسخ كل كتاب ويُفحص قبل حذف الأصل.',
    missing: 'ما معنى «مفقود»؟',
    missingAnswer: 'الكتاب على بطاقة ذاكرة ليست في الهاتف الآن. أعد البطاقة ليعود الكتاب.',
    privacy: 'من يستطيع رؤية ملاحظاتي؟',
    privacyAnswer:
      'من يستخدم هذا الجهاز فقط. ليس في كرّاسة حسابات، ولا ترسل عملك إلى أي جهة. قد تشمل النسخة الاحتياطية للهاتف ملاحظاتك دون كتبك. وإزالة التطبيق تحذف كل ما فيه.',
  },
);
