/** The part that reaches this email or phone. Null for a phone, on a server with no gateway. */
export const senderFor = ({ mailer, sms }, to) => (to.includes('@') ? mailer : sms);
