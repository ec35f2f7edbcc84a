import sharp from 'sharp';

/** A drawing of a paper slip, as a JPEG. */
export function slipPhoto(width = 600) {
  const lines = [300, 220, 340, 180, 260].map(
    (length, row) =>
      `<rect x="130" y="${330 + row * 56}" width="${length}" height="16" rx="8" fill="#cbd5e1"/>`,
  );
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="600" height="800">
    <rect width="600" height="800" fill="#d6c7b0"/><rect x="90" y="60" width="420" height="680" rx="10" fill="#fff"/>
    <circle cx="300" cy="190" r="62" fill="#dcfce7"/>
    <path d="m270 190 22 22 40-44" fill="none" stroke="#16a34a" stroke-width="12" stroke-linecap="round"/>
    ${lines.join('')}<rect x="290" y="650" width="180" height="30" rx="8" fill="#334155"/></svg>`;
  return sharp(Buffer.from(svg)).resize(width).jpeg().toBuffer();
}

export function formWith(bytes, fields = {}) {
  const form = new FormData();
  for (const [name, value] of Object.entries(fields)) form.append(name, value);
  form.append('file', new Blob([bytes], { type: 'image/jpeg' }), 'photo.jpg');
  return form;
}

export const uploadPhoto = async (person) =>
  (await person.post('/files', formWith(await slipPhoto()))).id;
