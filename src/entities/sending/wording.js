/** The paragraph of a message that carries this contact's link, if they have one. */
export const linkWords = (f, contact) =>
  contact?.url && `${f.t('sending.yourLink')}\n${contact.url}`;

export const paragraphs = (...texts) => texts.filter(Boolean).join('\n\n');
