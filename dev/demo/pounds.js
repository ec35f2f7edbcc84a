export const pounds = (amount) => Math.round(amount * 100);
