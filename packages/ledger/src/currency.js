import currencyCodes from 'currency-codes';

// ISO 4217 also lists metals, accounting units and test codes, which no building is paid in.
const NOT_MONEY = /^(X(?!AF|CD|OF|PF)..|BOV|CHE|CHW|CLF|COU|MXV|USN|UYI|UYW)$/;

const DECIMALS = new Map(
  currencyCodes.data.filter(({ code }) => !NOT_MONEY.test(code)).map((c) => [c.code, c.digits]),
);

export const CURRENCIES = [...DECIMALS.keys()];

export const decimalsOf = (currency) => DECIMALS.get(currency);
