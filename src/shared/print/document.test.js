import { range } from 'es-toolkit';
import { attached, paragraph, table } from './blocks';
import { renderDocument } from './document';
import { signatures } from './signatures';

const f = { t: String, text: String, facts: String };
const paper = { f, fonts: {}, building: { name: 'Jasmine House' } };

test('nobody signs a page that has none of the figures', () => {
  for (const count of range(1, 70)) {
    const rows = range(count).map((index) => [`Row ${index + 1}.`]);
    const blocks = [
      table({ columns: [{ width: 100 }], rows }),
      attached(paragraph('Agreed')),
      signatures([['Treasurer']]),
    ];
    const pages = renderDocument(paper, { title: 'Record', blocks }, 'a.pdf').split('class="page"');
    expect(pages.at(-1)).toMatch(new RegExp(`Row ${count}\\.[^]*Agreed[^]*Treasurer`));
  }
});
