import dayjs from 'dayjs';

/** A time in the reader's own zone: "07:42", with the date when that is not today. */
export function formatClock(time: number | string, now: number): string {
  const moment = dayjs(time);
  if (moment.isSame(now, 'day')) return moment.format('HH:mm');
  return moment.format(moment.isSame(now, 'year') ? 'HH:mm, D MMM' : 'HH:mm, D MMM YYYY');
}
