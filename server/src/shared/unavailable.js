/** Something cannot be served just now. Unlike a refusal, it says nothing about the request. */
export class Unavailable extends Error {}
