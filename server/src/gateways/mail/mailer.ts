export interface Mail {
  to: string;
  subject: string;
  text: string;
}

export interface Mailer {
  /** Resolves once the mail server has taken the message. */
  send(mail: Mail): Promise<void>;
}

/** Keeps what was sent in memory, for the demo and for tests. */
export class FakeMailer implements Mailer {
  readonly sent: Mail[] = [];

  send(mail: Mail): Promise<void> {
    this.sent.push(mail);
    return Promise.resolve();
  }
}
