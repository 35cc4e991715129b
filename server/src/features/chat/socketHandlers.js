export const MESSAGE_RATE_LIMIT = {
  name: 'messages',
  maxCount: 60,
  windowSeconds: 10,
};

export const chatSocketHandlers = [];
