const TIME_FORMAT = new Intl.DateTimeFormat(undefined, { timeStyle: 'short' });
const DATE_FORMAT = new Intl.DateTimeFormat(undefined, { dateStyle: 'medium' });

export const captures = {
  photo: 'Photo',
  formatClip: (durationMs: number) => `${(durationMs / 1000).toFixed(1)} s clip`,
  formatTimeToday: (date: Date) => `Today, ${TIME_FORMAT.format(date)}`,
  formatDateAndTime: (date: Date) => `${DATE_FORMAT.format(date)}, ${TIME_FORMAT.format(date)}`,
  unknownLook: 'Unknown look',
  unknownGlow: 'Unknown glow',
  deleteMessage: 'This cannot be undone. Copies that you saved or shared are kept.',
  notDeleted: 'That could not be deleted. Try again.',
  editNotSaved: 'Your edit could not be saved. Free up some space and try again.',
};
