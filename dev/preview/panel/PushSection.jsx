export const PushSection = () => null;
