/** Why a mail or text did not go, in words that hold no address or password. */
export class NotSent extends Error {
  /** `recipientRefused` says that it never will, however often it is tried. */
  constructor(message, recipientRefused = false) {
    super(message);
    this.recipientRefused = recipientRefused;
  }
}
