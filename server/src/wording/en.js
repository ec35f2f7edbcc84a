export const en = {
  signInCode: (code) => ({
    subject: 'Your Sullam sign-in code',
    text: `Your Sullam code:\n${code}\nIt lasts ten minutes. Do not share it with anyone.`,
  }),
};
