const timeFormat = new Intl.DateTimeFormat(undefined, { hour: 'numeric', minute: '2-digit' });
const dateFormat = new Intl.DateTimeFormat('en-US', { month: 'short', day: 'numeric' });

function formatDay(date: Date, now: Date): string {
  const yesterday = new Date(now.getFullYear(), now.getMonth(), now.getDate() - 1);
  if (date.toDateString() === now.toDateString()) return 'today';
  if (date.toDateString() === yesterday.toDateString()) return 'yesterday';
  const yearSuffix = date.getFullYear() === now.getFullYear() ? '' : `, ${date.getFullYear()}`;
  return dateFormat.format(date) + yearSuffix;
}

/** Formats an ISO 8601 `timestamp` in local time: "today at 2:05 PM", "Jan 3 at 9:40 AM". */
export function formatTimestamp(timestamp: string, now = new Date()): string {
  const date = new Date(timestamp);
  return `${formatDay(date, now)} at ${timeFormat.format(date)}`;
}
