export const MAX_RECIPIENT_COUNT = 25;
export const RECIPIENT_LIMIT_MESSAGE = `A template can go to up to ${MAX_RECIPIENT_COUNT} people at once.`;
