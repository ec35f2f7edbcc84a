/** The privacy page. Each section is a heading and its paragraphs. */
export const PRIVACY = {
  en: {
    title: 'Privacy policy',
    language: 'English',
    lead: "Sullam keeps your building's accounts. It shows no advertising, tracks nobody, and sells no data.",
    sections: [
      [
        'What is kept',
        'About you: your name, your email address or phone number, your language, your notifications and their settings, and the devices that you are signed in on.',
        "About your building: its units, their owners' and tenants' names and phone numbers, its dues, payments and expenses, who recorded each, and the photos attached to them.",
        'Your network address is used for a short time, to limit repeated attempts.',
      ],
      [
        'Who sees it',
        "Those who keep or audit your building's books see its entries and members. Of these, only treasurers see your email address and phone number. A collector sees each unit's names and what it owes. Other members see the fund, their own units, and as much of the expenses, reports and other units as the building allows. An owner sees the dates and amounts of a tenant's payments.",
        "Anyone who holds a unit's link, or the code on a receipt or a letter, sees what it stands for.",
        'Whoever runs this server stores the data. Their mail or SMS provider delivers your sign-in codes and reminders. A WhatsApp message goes only when someone sends it from their own phone.',
      ],
      [
        'On your device',
        "The camera and your photos are used only when you attach a photo or scan a code. Photos are kept without their location. The Android app reads codes with Google's ML Kit, which sends Google figures on its own use and speed, and no pictures.",
        'Figures are saved so that the app works without a connection. Signing out clears them, with the PDFs and photos. Entries that have not been sent stay, with their photos, until you sign in again.',
      ],
      [
        'Deleting your account',
        'Open Settings, then Account and privacy, then Delete account. Without the app, sign in from a browser and do the same. If you are the only treasurer of a building that has other members, appoint another first.',
        "Your account's name, email address and phone number, your memberships, sessions and notifications are removed at once. Entries and photos in a building's books stay, with the names and phone numbers written in them, since they are the building's records.",
        "A building with no other member is closed, and erased after 30 days. The server's backups hold deleted data until they are replaced.",
      ],
    ],
    open: 'Open Sullam in the browser',
    contact: 'Questions and requests',
  },
  ar: {
    title: 'سياسة الخصوصية',
    language: 'العربية',
    lead: 'يحفظ سُلَّم حسابات عمارتك. لا يعرض إعلانات، ولا يتتبّع أحدًا، ولا يبيع أي بيانات.',
    sections: [
      [
        'ما الذي يُحفظ',
        'عنك: اسمك، وبريدك الإلكتروني أو رقم هاتفك، ولغتك، وإشعاراتك وإعداداتها، والأجهزة التي سجّلت الدخول منها.',
        'عن عمارتك: وحداتها، وأسماء الملّاك والمستأجرين وأرقام هواتفهم، والاشتراكات والدفعات والمصروفات، ومن سجّل كلًّا منها، والصور المرفقة بها.',
        'يُستخدم عنوانك على الشبكة مدة قصيرة للحدّ من تكرار المحاولات.',
      ],
      [
        'من يطّلع عليه',
        'يرى من يمسك دفاتر عمارتك أو يراجعها قيودها وأعضاءها. ولا يرى بريدك ورقم هاتفك منهم إلا أمناء الصندوق. ويرى المحصّل أسماء أصحاب الوحدات وما عليها. ويرى بقية الأعضاء الصندوق ووحداتهم، وما تسمح به العمارة من المصروفات والتقارير والوحدات الأخرى. ويرى المالك تواريخ دفعات مستأجره ومبالغها.',
        'من معه رابط وحدة، أو الرمز المطبوع على إيصال أو مخالصة، يرى ما يدلّ عليه.',
        'تُحفظ البيانات لدى مشغّل هذا الخادم، ويوصّل مزوّد البريد أو الرسائل لديه رموز الدخول والتذكيرات. ولا تُرسل رسالة واتساب إلا حين يرسلها شخص من هاتفه.',
      ],
      [
        'على جهازك',
        'لا تُستخدم الكاميرا والصور إلا حين ترفق صورة أو تمسح رمزًا، وتُحفظ الصور دون موقع التقاطها. ويقرأ تطبيق أندرويد الرموز بأداة ML Kit من جوجل، وهي ترسل إليها إحصاءات عن استخدامها وأدائها، ولا ترسل صورًا.',
        'تُحفظ الأرقام ليعمل التطبيق دون اتصال، ويمسحها تسجيل الخروج مع ملفات PDF والصور. أما القيود التي لم تُرسل فتبقى مع صورها حتى تسجّل الدخول من جديد.',
      ],
      [
        'حذف حسابك',
        'افتح «الإعدادات»، ثم «الحساب والخصوصية»، ثم «حذف الحساب». وإن لم يكن التطبيق لديك فسجّل الدخول من المتصفح واتبع الخطوات نفسها. وإن كنت أمين الصندوق الوحيد لعمارة فيها أعضاء آخرون فعيّن غيرك أولًا.',
        'يُحذف فورًا اسم حسابك وبريده ورقم هاتفه، وعضوياتك وجلساتك وإشعاراتك. وتبقى القيود والصور في دفاتر العمارة بما كُتب فيها من أسماء وأرقام هواتف، لأنها سجلات العمارة.',
        'تُغلق العمارة التي لا عضو فيها غيرك، وتُمحى بعد ثلاثين يومًا. وتبقى البيانات المحذوفة في النسخ الاحتياطية للخادم حتى تُستبدل.',
      ],
    ],
    open: 'افتح سُلَّم في المتصفح',
    contact: 'للأسئلة والطلبات',
  },
};
