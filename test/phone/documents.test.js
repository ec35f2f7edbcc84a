import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { printAsync, printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';
import { printPage } from '../../src/shared/print/output';
import { launch, tap } from './support/launch';

const shared = () => waitFor(() => shareAsync.mock.calls[0].slice());

test('a report is shared as an A4 PDF with a readable name and its font inside', async () => {
  // The share sheet stays open, so the second tap below must do nothing.
  shareAsync.mockReturnValueOnce(new Promise(() => {}));
  await launch();
  await tap('Reports');
  fireEvent.press(await screen.findByLabelText('Export PDF'));
  await tap('Share PDF');
  await tap('Share PDF');
  const [uri, options] = await shared();
  expect(decodeURI(uri)).toBe(
    'file:///cache/shared/Monthly report - May 2027 - عمارة الياسمين.pdf',
  );
  expect(printToFileAsync.mock.calls[0][0].html).toMatch(/body {[^}]*Plex, sans-serif/);
  expect(options).toMatchObject({ mimeType: 'application/pdf', UTI: 'com.adobe.pdf' });
  expect(printToFileAsync.mock.calls).toMatchObject([
    [{ width: 595, height: 842, html: expect.stringContaining('base64,Zm9udA==') }],
  ]);
});

test('check 8: a confirmed payment reaches the share sheet as a PDF with its QR', async () => {
  await launch();
  await tap('To review');
  await tap('Confirm');
  await tap('Open');
  await tap('Share PDF');
  expect(decodeURI((await shared())[0])).toMatch(/Receipt - B-2027-\d{4} - /);
  expect(printToFileAsync.mock.calls[0][0].html).toMatch(/class="ticket".*<svg.*crispEdges/s);
  expect(screen.queryByText(/\bsent\b/i)).toBeNull();
});

test('closing the print dialog is no error, and a real failure is', async () => {
  const page = { html: '', landscape: true, fileName: 'Notebook.pdf' };
  printAsync
    .mockRejectedValueOnce({ code: 'ERR_PRINT_INCOMPLETE' })
    .mockRejectedValueOnce(new Error('No printer'));
  await expect(printPage(page)).resolves.toBeUndefined();
  await expect(printPage(page)).rejects.toThrow('No printer');
  expect(printToFileAsync).toHaveBeenCalledWith({
    html: '',
    base64: true,
    textZoom: 100,
    width: 842,
    height: 595,
  });
});
