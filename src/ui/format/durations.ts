import { formatCount } from './numbers';

function splitDuration(durationSec: number): { hours: number; minutes: number; seconds: number } {
  const totalSeconds = Math.max(0, Math.round(durationSec));
  return {
    hours: Math.floor(totalSeconds / 3600),
    minutes: Math.floor(totalSeconds / 60) % 60,
    seconds: totalSeconds % 60,
  };
}

function padTwoDigits(value: number): string {
  return String(value).padStart(2, '0');
}

/** "0:42", "1:02:03" */
export function formatDuration(durationSec: number): string {
  const { hours, minutes, seconds } = splitDuration(durationSec);
  return hours > 0
    ? `${hours}:${padTwoDigits(minutes)}:${padTwoDigits(seconds)}`
    : `${minutes}:${padTwoDigits(seconds)}`;
}

/** "1 minute 42 seconds", for the screen reader. */
export function formatSpokenDuration(durationSec: number): string {
  const { hours, minutes, seconds } = splitDuration(durationSec);
  const parts = [
    { count: hours, unit: 'hour' },
    { count: minutes, unit: 'minute' },
    { count: seconds, unit: 'second' },
  ].filter(({ count }) => count > 0);
  return parts.map(({ count, unit }) => formatCount(count, unit)).join(' ') || '0 seconds';
}

/** "About 12 minutes left" */
export function formatTimeRemaining(durationMs: number): string {
  const minutes = Math.round(durationMs / 60_000);
  const hours = Math.round(minutes / 60);
  if (durationMs < 60_000) {
    return 'Less than a minute left';
  }
  if (minutes < 90) {
    return `About ${formatCount(minutes, 'minute')} left`;
  }
  if (hours < 48) {
    return `About ${formatCount(hours, 'hour')} left`;
  }
  return `About ${formatCount(Math.round(hours / 24), 'day')} left`;
}
