export const TEST_START_TIME = '2027-03-10T10:00:00.000Z';

/** A clock that moves only when the test moves it. */
export const createTestClock = () => {
  let nowMs = Date.parse(TEST_START_TIME);
  return {
    now: () => new Date(nowMs),
    setTime(instant) {
      nowMs = new Date(instant).getTime();
    },
    advanceTime(durationMs) {
      nowMs += durationMs;
    },
  };
};

export const createRecordingMailer = () => {
  const sentMails = [];
  return {
    sentMails,
    async sendMail(mail) {
      sentMails.push(mail);
    },
  };
};

export const createRecordingSmsSender = () => {
  const sentMessages = [];
  return {
    sentMessages,
    async sendSms(sms) {
      sentMessages.push(sms);
    },
  };
};

export const extractCode = ({ text }) => text.match(/\b\d{6}\b/)[0];
