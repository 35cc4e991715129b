import nodemailer from 'nodemailer';

const SMTP_TIMEOUT_MS = 8000;

/** The mailer interface: `sendMail({ to, subject, text, replyTo? })`. */
export const createSmtpMailer = config => {
  const transport = nodemailer.createTransport(
    {
      url: config.SMTP_URL,
      connectionTimeout: SMTP_TIMEOUT_MS,
      greetingTimeout: SMTP_TIMEOUT_MS,
      socketTimeout: SMTP_TIMEOUT_MS,
    },
    { from: config.MAIL_FROM },
  );
  return {
    async sendMail({ to, subject, text, replyTo }) {
      try {
        await transport.sendMail({ to, subject, text, replyTo });
      } catch (error) {
        // The original message may quote the recipient, which must not be logged.
        throw new Error(
          `SMTP delivery failed: code ${error.code}, response ${error.responseCode}`,
        );
      }
    },
    close: () => transport.close(),
  };
};
