import { createFormat } from './format';
import { i18n } from './i18next';
import { ownDirectionOf } from './reading-order';

const formatIn = (language) =>
  createFormat({ translate: i18n.getFixedT(language), language, arabicDigits: true, year: '2027' });

test('in English, Arabic digits with no word between them keep their order', () => {
  const f = formatIn('en');
  expect(f.moment(new Date(2027, 4, 5, 14, 30))).toBe('٥ May ٢٠٢٧\u200e, ١٤:٣٠');
  expect(f.facts(f.number(1250.5), f.day('2027-05-05'))).toBe('١٬٢٥٠٫٥\u200e, ٥ May');
  expect(f.facts(f.facts('٣', f.text('١ ٢')), '٤')).toBe('٣\u200e, \u2068١ ٢\u2069, ٤');
  expect(formatIn('ar').facts('٣', '٤')).toBe('٣، ٤');
});

test('a name reads in the direction of its first letter, and a sentence in that of the screen', () => {
  const { text } = formatIn('ar');
  expect([text('12 Nile St'), text('١٢ النيل St')].map(ownDirectionOf)).toEqual(['ltr', 'rtl']);
  for (const content of [text('12'), `${text('Sam')} دفع ${text('x')}`, 'Sam', null])
    expect(ownDirectionOf(content)).toBeFalsy();
});
