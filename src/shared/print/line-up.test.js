import { lineUp } from './line-up';

const column = (align, ...texts) =>
  lineUp(
    [{ align }],
    texts.map((text) => [{ text }]),
  ).map(([{ text }]) => text);

test('a column of amounts has decimals on every row or on none', () => {
  expect(column('end', 'EGP 1,500', '590.50', '', 'None')).toEqual([
    'EGP 1,500.00',
    '590.50',
    '',
    'None',
  ]);
  expect(column('end', '١٬٥٠٠ د.ك', 'عليه ٣٫٢٥٠')).toEqual(['١٬٥٠٠٫٠٠٠ د.ك', 'عليه ٣٫٢٥٠']);
  expect(column('end', '1,500', '20')).toEqual(['1,500', '20']);
  expect(column(undefined, 'Flat 2', 'Pipe 1.5')).toEqual(['Flat 2', 'Pipe 1.5']);
});
