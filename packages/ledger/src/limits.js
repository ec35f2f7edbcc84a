export const LIMITS = Object.freeze({
  amount: 10 ** 13,
  units: 2000,
  importBytes: 1024 * 1024,
  photoBytes: 10 * 1024 * 1024,
  photoPixels: 50_000_000,
  name: 200,
  note: 2000,
  page: 200,
  monthsAtOnce: 24,
  backCharges: 50_000,
  weight: 10 ** 9,
});
