import { serverNow } from '../../shared/api/connection';
import { pathsIn } from '../../shared/api/paths';
import { loadNow } from '../../shared/api/reads';
import { useFormat } from '../../shared/i18n';
import { renderDocument } from '../../shared/print/document';
import { embeddedFonts } from '../../shared/print/fonts';
import { printPage, sharePage } from '../../shared/print/output';
import { fileNameOf } from '../../shared/share/file-name';
import { useBuilding } from '../building/hooks';

async function compose(f, building, document) {
  let cachedAt = Infinity;
  async function load(read) {
    const loaded = await loadNow(read);
    cachedAt = Math.min(cachedAt, loaded.cachedAt ?? Infinity);
    return loaded.data;
  }
  const [content, fonts] = await Promise.all([
    document({ f, building, paths: pathsIn(building), load }),
    embeddedFonts(),
  ]);
  const stamp = f.facts(
    f.t('documents.printed', { time: f.moment(serverNow()) }),
    cachedAt < Infinity && f.t('documents.offline', { time: f.moment(cachedAt) }),
  );
  const fileName = fileNameOf([content.title, content.period, building.name], 'pdf');
  return {
    html: renderDocument({ f, fonts, building, stamp }, content, fileName),
    fileName,
    fonts,
    landscape: content.landscape,
  };
}

/**
 * Gives `print` and `share` for a document: a function that takes `{ f, building, paths, load }`
 * and gives `{ title, period, landscape, blocks }`.
 */
export function useDocument(document) {
  const f = useFormat();
  const building = useBuilding();
  // Paper outlives the year that it was printed in, so its dates are always written in full.
  const page = () => compose(f.with({ year: null }), building, document);
  return { print: async () => printPage(await page()), share: async () => sharePage(await page()) };
}
