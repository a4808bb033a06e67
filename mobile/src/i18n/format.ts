import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';
import { MEGABYTE } from '@class-notes/shared/limits';
import type { MeetingInput } from '@class-notes/shared/records';

const SIZE_UNITS = [
  { name: 'GB', bytes: 1024 * MEGABYTE },
  { name: 'MB', bytes: MEGABYTE },
  { name: 'KB', bytes: 1024 },
];

/** Rounds up, so that a file just over a limit never reads as equal to it. */
export function formatSize(bytes: number): string {
  const unit = SIZE_UNITS.find((candidate) => bytes >= candidate.bytes);
  if (!unit) return `${bytes} B`;
  const steps = unit.name === 'KB' ? 1 : 10;
  return `${Math.ceil((steps * bytes) / unit.bytes) / steps} ${unit.name}`;
}

/** Takes a day (`2027-01-11`) or an instant, which is shown in the device's zone. */
export function formatDay(iso: string): string {
  return format(parseISO(iso), 'EEE, d MMM yyyy');
}

/** Takes a time of day (`14:30`) or an instant, and follows the device's 12 or 24 hours. */
export function formatTime(iso: string): string {
  const date = parseISO(iso.includes('T') ? iso : `2001-01-01T${iso}`);
  return date.toLocaleTimeString(undefined, { hour: 'numeric', minute: '2-digit' });
}

/** `0:07`, `12:34` or `1:02:03`. */
export function formatDuration(durationMs: number): string {
  const seconds = Math.floor(durationMs / 1000);
  const [hours, minutes] = [Math.floor(seconds / 3600), Math.floor(seconds / 60) % 60];
  const twoDigits = (value: number): string => String(value).padStart(2, '0');
  return `${hours > 0 ? `${hours}:${twoDigits(minutes)}` : minutes}:${twoDigits(seconds % 60)}`;
}

/** The device's day, as records store it. */
export function toDayValue(date: Date): string {
  return format(date, 'yyyy-MM-dd');
}

/** `Mon, 11 Jan 2027 · 9:00 – 10:30`, with whichever times the meeting has. */
export function formatMeetingTime({ date, startTime, endTime }: Omit<MeetingInput, 'title'>): string {
  const [start, end] = [startTime, endTime].map((time) => (time ? formatTime(time) : ''));
  return [formatDay(date), end ? `${start} – ${end}`.trim() : start].filter(Boolean).join(' · ');
}
