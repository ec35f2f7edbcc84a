import { act, waitFor } from '@testing-library/react-native';
import { printAsync } from 'expo-print';
import { Platform } from 'react-native';
import { printPage } from '../../src/shared/print/output';
import { endSession } from '../../src/shared/session';
import { disk } from './support/file-system';
import { launch } from './support/launch';

test('a print job is named after its document', async () => {
  const name = 'كشف حساب - 12.pdf';
  async function addressOn(version) {
    jest.spyOn(Platform, 'Version', 'get').mockReturnValueOnce(version);
    // A file's address is escaped, and ExpoPrintWithPrinter.swift shows its end as it is.
    await printPage({ html: '', fileName: name });
    return printAsync.mock.lastCall[0].uri;
  }
  expect(await addressOn('26.1')).toBe(`file:///cache/shared/${name}`);
  // Before iOS 17, URL(string:) refuses an address that is not escaped.
  expect(await addressOn('16.7')).toBe(encodeURI(`file:///cache/shared/${name}`));
  expect(disk.get(printAsync.mock.lastCall[0].uri)).toBe('JVBERi0=');
});

test('signing out leaves no PDF, workbook or picked photo in the cache', async () => {
  await launch();
  const font = 'file:///cache/ExponentAsset-0a1b.ttf';
  disk.set(font, 'font');
  // Each folder is the one that the module's Swift and Kotlin name.
  for (const path of [
    'shared/Receipt.pdf',
    'Print/5f1c.pdf',
    'ImagePicker/77e0.heic',
    'ImageManipulator/90ab.jpg',
    'DocumentPicker/c3d4.xlsx',
  ])
    disk.set(`file:///cache/${path}`, 'private');
  await act(() => endSession());
  await waitFor(() => expect([...disk.keys()]).toEqual([font]));
});
