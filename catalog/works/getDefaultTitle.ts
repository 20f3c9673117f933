import {format} from 'date-fns/format';

/** Returns "Untitled" and the date of `createdAt` in the device's time zone. */
export function getDefaultTitle(createdAt: string): string {
  return `Untitled ${format(new Date(createdAt), 'MMM d, yyyy')}`;
}
