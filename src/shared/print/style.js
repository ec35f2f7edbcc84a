import { light } from '../theme/tokens';
import { DENSE_TEXT, LETTER_TEXT, SLIP_FIGURE, TEXT } from './measure';

const { text, muted, border, outline, primary, tint, well, track, tones } = light;

const face = ([weight, base64]) =>
  `@font-face { font-family: Plex; font-weight: ${weight}; src: url(data:font/ttf;base64,${base64}) }`;
const toneRule = ([name, tone]) => `.${name} { background: ${tone.fill}; color: ${tone.text} }`;
const cellRule = ({ size, line, padding, gutter }) =>
  `font-size: ${size}mm; line-height: ${line}mm; padding: ${padding}mm ${gutter}mm`;

export const styleOf = ({ fonts, landscape, page }) => `
${Object.entries(fonts).map(face).join('\n')}
@page { size: A4 ${landscape ? 'landscape' : 'portrait'}; margin: 0 }
* { box-sizing: border-box; margin: 0; -webkit-print-color-adjust: exact; print-color-adjust: exact }
body { font-family: Plex, sans-serif; font-size: ${TEXT.size}mm; line-height: ${TEXT.line}mm; color: ${text}; overflow-wrap: anywhere }
.page { display: flex; flex-direction: column; min-height: ${page.height}mm; padding: ${page.margin}mm ${page.margin}mm 0 }
.page + .page { break-before: page; page-break-before: always }
header { display: flex; align-items: center; gap: 4mm; padding-bottom: 3mm; border-bottom: 0.5mm solid ${primary} }
header svg { flex: none; width: 13mm; height: 13mm }
header div { flex: 1 }
header b { display: block; font-size: 5mm; line-height: 8mm }
header.long b { font-size: inherit; line-height: inherit }
header .end b { color: ${primary} }
main { flex: 1 }
section { padding-top: ${page.gap}mm }
footer { display: flex; justify-content: space-between; gap: 6mm; padding-top: 2mm; font-size: 2.8mm; color: ${muted} }
h2 { font-size: 4mm; line-height: 7mm }
.keys { display: flex; align-items: center; gap: 2mm; font-size: 3mm }
.keys h2 { flex: 1 }
.keys i { width: 2.4mm; height: 2.4mm; border-radius: 0.6mm }
table { width: 100%; table-layout: fixed; border-collapse: collapse }
tr { break-inside: avoid }
td { ${cellRule(TEXT)}; vertical-align: middle; border-bottom: 0.25mm solid ${border} }
.dense td { ${cellRule(DENSE_TEXT)}; border: 0.25mm solid ${outline} }
thead td { background: ${well}; font-weight: 700 }
.total td { background: ${tint}; font-weight: 700 }
.end, .far { text-align: end }
td.end { text-align: right; font-variant-numeric: tabular-nums }
td.part { padding-inline-start: 6mm }
.signatures { display: flex; gap: 10mm; padding-top: 15mm }
.signatures div { flex: 1; padding-top: 1mm; border-top: 0.3mm solid ${muted} }
.center { text-align: center }
.muted { color: ${muted} }
${Object.entries(tones).map(toneRule).join('\n')}
.figures, .pair { display: flex; gap: 3mm }
.figures div { flex: 1; padding: 3mm 3.5mm; border-radius: 3mm }
.figures b { display: block; font-size: 4.6mm; line-height: 7mm }
.bar, .bar i { display: block; height: 2.4mm; border-radius: 2mm; background: ${track} }
.tick { display: block; width: 5.1mm; height: 3.4mm; margin: auto }
.chart { display: flex; padding-top: 2mm; font-size: 2.7mm; text-align: center; color: ${muted} }
.chart div { flex: 1 }
.chart p { display: flex; align-items: flex-end; justify-content: center; gap: 0.8mm; height: 28mm; border-bottom: 0.25mm solid ${outline} }
.chart i { width: 4mm; border-radius: 1mm 1mm 0 0 }
.letter { display: flex; gap: 10mm }
.letter div { flex: 1 }
.letter h2 { padding: 4mm 0 2mm; font-size: 4.8mm; color: ${primary} }
.letter p { padding-bottom: 2mm; font-size: ${LETTER_TEXT.size}mm; line-height: ${LETTER_TEXT.line}mm }
.slip { width: calc(50% - 1.5mm); padding: 4mm; border: 0.3mm dashed ${muted}; border-radius: 3mm }
.slip .head { display: flex; align-items: flex-start; gap: 3mm; padding-bottom: 2mm }
.slip .head div { flex: 1 }
.slip svg { flex: none; width: 20mm; height: 20mm }
.slip strong { display: block; font-size: ${SLIP_FIGURE.size}mm; line-height: ${SLIP_FIGURE.line}mm; color: ${primary} }
.slip p { font-size: ${DENSE_TEXT.size}mm; line-height: ${DENSE_TEXT.line}mm; white-space: pre-line }
.ticket { display: flex; align-items: center; gap: 5mm; padding: 5mm; border: 0.3mm dashed ${muted}; border-radius: 3mm }
.pair .ticket { width: calc(50% - 1.5mm) }
.ticket > div { flex: 1 }
.ticket svg { flex: none; width: 34mm }
.pair .ticket svg { width: 22mm }
.ticket strong { display: block; font-size: 9mm; line-height: 15mm; color: ${primary} }
.pair .ticket strong { font-size: 6.4mm; line-height: 11mm }
`;
