import type { Mail } from '../../gateways/mail/mailer';

// The reader's language is not known yet, so each mail is in both. They are plain text, so names stay text.

export function codeMail(to: string, code: string, minutes: number): Mail {
  return {
    to,
    subject: 'Kode masuk Tagihan Air Desa',
    text: [
      `Kode masuk Anda: ${code}`,
      `Berlaku ${minutes} menit, sekali pakai. Jangan berikan kepada siapa pun.`,
      '',
      `Your sign-in code: ${code}`,
      `It works once, for ${minutes} minutes. Do not give it to anyone.`,
    ].join('\n'),
  };
}

export function invitationMail(to: string, utilityName: string, site: string | undefined): Mail {
  return {
    to,
    subject: 'Undangan Tagihan Air Desa',
    text: [
      `Anda diundang bergabung dengan ${utilityName}. Buka aplikasi dan masuk dengan alamat e-mail ini.`,
      '',
      `You are invited to join ${utilityName}. Open the app and sign in with this e-mail address.`,
      ...(site ? ['', site] : []),
    ].join('\n'),
  };
}
