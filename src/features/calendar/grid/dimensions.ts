export const HOUR_HEIGHT = 72;
export const MINUTE_HEIGHT = HOUR_HEIGHT / 60;
/** The week strip and the week view share these, so that each date is above its column. */
export const WEEK_LEFT_MARGIN = 48;
export const WEEK_RIGHT_MARGIN = 36;
