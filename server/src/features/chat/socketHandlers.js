export const chatSocketHandlers = [];
