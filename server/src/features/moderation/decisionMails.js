const composeMail = ({ firstName }, subject, body) => ({
  subject,
  text: `Hello ${firstName},\n\n${body}\n\nThe Amikina team`,
  smsText: `${subject}. Open the app to read more.`,
});

export const composeApprovalMail = member =>
  composeMail(
    member,
    'Your Amikina profile is verified',
    'Welcome! You can now send cheers, chat and join events. We hope you find good friends here.',
  );

export const composeSuspensionMail = (member, { reason, operatorEmail }) =>
  composeMail(
    member,
    member.verifiedAt
      ? 'Your Amikina account is suspended'
      : 'We could not verify your Amikina profile',
    `You can’t use Amikina for now, for this reason:\n\n${reason}\n\nIf you think we got this wrong, please write to ${operatorEmail}. You can still download your data or delete your account in the app.`,
  );

export const composeLiftMail = member =>
  composeMail(
    member,
    'Your Amikina account is open again',
    member.verifiedAt
      ? 'We have lifted your suspension. Welcome back.'
      : 'You can edit your profile again, and we will take another look at it soon.',
  );
