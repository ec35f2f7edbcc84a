export function applyDirection({ direction, language }) {
  Object.assign(document.documentElement, { dir: direction, lang: language });
}
