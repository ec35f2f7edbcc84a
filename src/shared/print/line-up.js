const AMOUNT = /^(\D*?[\d٠-٩][\d٠-٩,٬]*)([.٫][\d٠-٩]+)?([^\d٠-٩]*)$/;

const partsOf = (cell) => AMOUNT.exec(cell?.text ?? '') ?? [];

/** Where any amount in a column has decimals they all get them, so that units stand under units. */
export function lineUp(columns, rows) {
  const zeros = columns.map(({ align }, i) => {
    const fraction = align === 'end' && rows.map((row) => partsOf(row[i])[2]).find(Boolean);
    return fraction && fraction.replace(/\d/g, '0').replace(/[٠-٩]/g, '٠');
  });
  return rows.map((row) =>
    row.map((cell, i) => {
      const [, whole, fraction = zeros[i], rest] = partsOf(cell);
      return whole && zeros[i] ? { ...cell, text: whole + fraction + rest } : cell;
    }),
  );
}
