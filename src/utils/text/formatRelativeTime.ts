import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { differenceInHours } from 'date-fns/differenceInHours';
import { differenceInMinutes } from 'date-fns/differenceInMinutes';
import { format } from 'date-fns/format';
import { isSameYear } from 'date-fns/isSameYear';

/** Formats an ISO timestamp for a list row: "Just now", "2 min ago", "1 h ago", "Yesterday", "Jan 4". */
export function formatRelativeTime(timestamp: string, now: Date = new Date()): string {
  const date = new Date(timestamp);
  const minuteCount = differenceInMinutes(now, date);
  if (minuteCount === 0) return 'Just now';
  if (minuteCount > 0 && minuteCount < 60) return `${minuteCount} min ago`;

  const dayCount = differenceInCalendarDays(now, date);
  if (minuteCount > 0 && dayCount === 0) return `${differenceInHours(now, date)} h ago`;
  if (dayCount === 1) return 'Yesterday';
  return format(date, isSameYear(date, now) ? 'MMM d' : 'MMM d, yyyy');
}
