/** A phone decodes QR codes itself, and needs nothing loaded. */
export async function prepareDecoder() {}
