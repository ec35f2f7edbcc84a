import { isYear, namedMonth } from './months.js';
import { anyOf, namesBlock, namesFloor, namesTotal, namesUnit, oneOf, wordsOf } from './words.js';

const AS_OF_DATE = /(to|till|as of|as on|à la) date|(حتى|في|إلى) تاريخ\S*/i;

const both = (first, second) => (words) => first(words) && second(words);

export const saysArrears = anyOf(
  `debt debts arrears arrear owed owes owing overdue outstanding unpaid late impayé impayés arriéré
   arriérés dette dettes retard retards débiteur متأخرات متأخر متأخرة تأخير مديونية مديونيات دين
   ديون عليه ذمة ذمم متخلد متخلدات متراكم`,
);
const saysDue = anyOf(
  'due debit dr charged billed payable exigible appelé مستحق مستحقة مستحقات مطلوب مدين',
);
const saysCredit = anyOf(
  'credit credits cr advance prepaid overpaid avance créditeur avoir دائن مقدم مقدما له فائض',
);
const saysFee = anyOf(
  `fee fees dues subscription contribution charge charges maintenance cotisation cotisations
   mensualité اشتراك اشتراكات قسط رسم رسوم صيانة مساهمة واجب شهرية`,
);
const saysAmount = anyOf('amount value montant مبلغ قيمة');
const saysMonthly = anyOf('monthly mensuel mensuelle شهري شهريا');
const saysTime = anyOf('month months mois days jours count nombre nb شهر شهور أشهر أيام عدد');
const saysPaid = anyOf(
  `paid payment payments received collected payé payés versé versement versements réglé encaissé
   مدفوع مدفوعة مدفوعات مسدد مسددة سداد محصل تحصيل واصل`,
);
const saysBalance = anyOf('balance bal solde رصيد');
// «dû» folds to "du", which is also an article.
const endsInDu = (words) => ['du', 'dus', 'payer'].includes(words.at(-1)) && words[0] !== 'payer';
const isSerial = oneOf(
  'م,ت,ر.ت,مسلسل,المسلسل,تسلسل,رقم مسلسل,الرقم الترتيبي,s/n,sn,sr,sr no,s no,serial,serial no,ordre',
);

// The first match wins, so «رقم هاتف المالك» is a phone, and "Unit area" an area.
const KINDS = [
  [
    'other',
    anyOf(
      `email mail date since depuis note notes remarks comment comments observation observations
       national cin receipt reçu status statut address adresse بريد تاريخ منذ ملاحظات ملاحظة قومي
       هوية إيصال وصل حالة عنوان توقيع`,
    ),
  ],
  [
    'phone',
    anyOf(
      `phone mobile mob tel telephone whatsapp cell gsm portable هاتف موبايل جوال تليفون تلفون
       محمول نقال خلوي واتساب واتس`,
    ),
  ],
  ['areaM2', anyOf('area size sqm m2 surface superficie مساحة متر م2')],
  [
    'shares',
    both(
      anyOf('share shares tantième tantièmes millièmes quote حصة حصص أسهم سهم نسبة'),
      (words) => ![saysDue, saysArrears, saysPaid].some((says) => says(words)),
    ),
  ],
  ['fee', (words) => saysMonthly(words) && !saysArrears(words) && !saysPaid(words)],
  ['remaining', anyOf('remaining remainder reste restant reliquat متبقي متبقية باقي')],
  ['arrears', saysArrears],
  ['credit', saysCredit],
  ['remaining', both(saysBalance, (words) => saysDue(words) || endsInDu(words))],
  ['due', (words) => saysDue(words) || endsInDu(words)],
  ['balance', saysBalance],
  ['arrears', both(anyOf('not non غير لم'), saysPaid)],
  ['paid', saysPaid],
  ['fee', saysFee],
  ['typeName', anyOf('type kind catégorie نوع فئة')],
  [
    'ownerName',
    anyOf('owner owners propriétaire propriétaires copropriétaire copropriétaires مالك ملاك صاحب'),
  ],
  ['occupant', anyOf('resident residents tenant occupant locataire ساكن سكان مستأجر شاغل قاطن')],
  ['label', namesUnit],
  ['floor', namesFloor],
  ['block', namesBlock],
  ['name', anyOf('name names surname nom prénom اسم أسماء لقب')],
  ['total', namesTotal],
  ['amount', saysAmount],
  ['other', saysTime],
  ['number', anyOf('no n num number numéro # code ref id رقم كود')],
];

export const MONEY_KINDS = [
  'remaining',
  'arrears',
  'credit',
  'due',
  'balance',
  'paid',
  'total',
  'amount',
];

const saysMinus = anyOf('minus negative négatif سالب');
const saysPlus = anyOf('plus positive positif موجب');

/** What a heading such as "Balance (minus is debt)" says that a positive figure is. */
export function statedDirection(heading) {
  const words = wordsOf(heading);
  const at = words.findIndex((word) => saysMinus([word]) || saysPlus([word]));
  const side = words
    .slice(at)
    .find((word) => [saysArrears, saysDue, saysCredit].some((says) => says([word])));
  if (at < 0 || !side) return undefined;
  return saysCredit([side]) === saysPlus([words[at]]) ? 'credit' : 'owed';
}

const saysWhen = anyOf(
  'this last current previous until through to end ce حتى هذا حالي سابق سابقة نهاية آخر عن',
);

/** «شهور المتأخرات» counts months; «المتأخرات حتى شهر 12» and "Due this month" do not. */
function isCount(words) {
  if (!saysTime(words) || saysAmount(words) || saysBalance(words)) return false;
  return !namedMonth(words.join(' ')) && (saysTime(words.slice(0, 1)) || !saysWhen(words));
}

/** What a heading says that its column holds, or undefined if it is no heading that we know. */
export function kindOf(heading) {
  if (isSerial(heading)) return 'serial';
  const words = wordsOf(heading.replace(AS_OF_DATE, ' '));
  const isTwoSided = saysCredit(words) && (saysArrears(words) || saysDue(words));
  if (isTwoSided || statedDirection(heading)) return 'balance';

  const kind = KINDS.find(([, says]) => says(words))?.[0];
  const numbers = words.filter((word) => /^\d+$/.test(word) && !isYear(word));
  if (MONEY_KINDS.includes(kind)) return isCount(words) || /[%٪]/.test(heading) ? 'count' : kind;
  // «شقة ١» and "120 m2" are data, but "Phone 2" is a heading.
  return numbers.length > 0 && kind !== 'phone' ? undefined : kind;
}

const saysPrevious = anyOf(
  `opening previous prior old brought initial ancien anciens antérieur antérieurs
   report سابق سابقة قديم قديمة مرحل مرحلة افتتاحي أول قبل`,
);

export const saysEarlier = (words) => saysPrevious(words) || / b ?[fd]$/.test(words.join(' '));

const CYCLES = [
  [3, anyOf('quarter quarterly trimestre trimestriel trimestrielle ربع فصلي')],
  [6, anyOf('half semestre semestriel semestrielle نصف')],
  [12, anyOf('annual yearly annuel annuelle سنوي سنوية سنويا')],
];

/** How many months a fee column's amounts are for. */
export const cycleIn = (heading) => CYCLES.find(([, says]) => says(wordsOf(heading)))?.[0] ?? 1;
