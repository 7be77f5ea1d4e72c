export const HOUR_HEIGHT = 72;
export const MINUTE_HEIGHT = HOUR_HEIGHT / 60;
