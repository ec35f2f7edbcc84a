import { request } from '../../shared/api/client';
import { pathsIn } from '../../shared/api/paths';
import { shareBytes } from '../../shared/share/file';
import { fileNameOf } from '../../shared/share/file-name';

const TIMEOUT_MS = 180_000;
const WORKBOOK = {
  mimeType: 'application/vnd.openxmlformats-officedocument.spreadsheetml.sheet',
  UTI: 'org.openxmlformats.spreadsheetml.sheet',
};

/** Hands over the building's whole ledger as one Excel workbook. */
export async function exportLedger({ t, language }, building) {
  const bytes = await request({
    url: pathsIn(building).export,
    params: { locale: language },
    responseType: 'arraybuffer',
    timeout: TIMEOUT_MS,
  });
  await shareBytes(
    fileNameOf([t('reports.wholeLedger'), building.name], 'xlsx'),
    WORKBOOK,
    new Uint8Array(bytes),
  );
}
