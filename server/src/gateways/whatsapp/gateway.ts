/** One utility's own WhatsApp business number. */
export interface WhatsAppAccount {
  phoneNumberId: string;
  accessToken: string;
}

/** An approved template with its values, which is the only thing WhatsApp delivers outside the 24-hour window. */
export interface FilledTemplate {
  name: string;
  values: string[];
  /** The end of the URL button's address, for templates that have one. */
  linkSuffix?: string;
}

export interface OutgoingMessage {
  /** An E.164 number, or the user id of a sender who hides their number. */
  to: string;
  /** Comes back in delivery statuses, so a send whose reply was lost can still be recognised. */
  attemptId: string;
  /** The whole message as the resident reads it. Sent as it is unless `template` is given. */
  text: string;
  template?: FilledTemplate;
}

export interface WhatsAppGateway {
  /** Resolves once WhatsApp has accepted the message, which does not yet mean delivered. */
  send(account: WhatsAppAccount, message: OutgoingMessage): Promise<void>;
  /** The bytes of a file that a resident sent. */
  download(account: WhatsAppAccount, mediaId: string, maxBytes: number): Promise<Buffer>;
}
