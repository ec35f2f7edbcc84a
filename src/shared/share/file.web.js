import { confirm } from '../ui/prompt';

// Safari reads the address only after its user has agreed to the download.
const KEEP_ADDRESS_MS = 10 * 60_000;

function download(file) {
  const href = URL.createObjectURL(file);
  Object.assign(document.createElement('a'), { href, download: file.name }).click();
  setTimeout(() => URL.revokeObjectURL(href), KEEP_ADDRESS_MS);
}

/** Gives the name of the error, if the share sheet did not open. */
const refusalToShare = (file) =>
  navigator.share({ files: [file] }).catch(({ name }) => name !== 'AbortError' && name);

/** A phone's browser offers the file in its share sheet. Any other saves it. */
export async function shareBytes(name, { mimeType }, bytes) {
  const file = new File([bytes], name, { type: mimeType });
  if (!matchMedia('(pointer: coarse)').matches || !navigator.canShare?.({ files: [file] }))
    return download(file);
  let refusal = await refusalToShare(file);
  // Making the file took longer than a tap counts for, so the browser wants another.
  if (refusal === 'NotAllowedError') {
    const words = ({ t }) => ({ title: t('sending.fileReady'), action: t('sending.share') });
    refusal = (await confirm({ words, message: name })) && (await refusalToShare(file));
  }
  return refusal && download(file);
}
