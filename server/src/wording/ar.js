export const ar = {
  signInCode: (code) => ({
    subject: 'رمز الدخول إلى سُلَّم',
    // The code has a line of its own, so that no mail encoding breaks it.
    text: `رمز الدخول إلى سُلَّم:\n${code}\nصالح لمدة عشر دقائق. لا تشاركه مع أحد.`,
  }),
};
