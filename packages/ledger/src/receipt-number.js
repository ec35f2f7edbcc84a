export const receiptNumber = (confirmedOn, count) =>
  `B-${confirmedOn.slice(0, 4)}-${String(count).padStart(4, '0')}`;
