import { mkdir, writeFile } from 'node:fs/promises';

/** Stands in for the web build, so that an invite link opens the app that Expo is serving. */
export async function webRedirect(folder, appPort) {
  await mkdir(folder, { recursive: true });
  await writeFile(`${folder}/index.html`, '<!doctype html><script src="/redirect.js"></script>');
  await writeFile(`${folder}/redirect.js`, `location.port = ${Number(appPort)};`);
  return folder;
}
