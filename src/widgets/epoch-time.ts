import { type IsoDate, MS_PER_DAY, type Timestamp } from '../domain/time';

export function toEpochDay(date: IsoDate): number {
  return Date.parse(date) / MS_PER_DAY;
}

export function toEpochSecond(timestamp: Timestamp): number {
  return Math.floor(timestamp / 1000);
}
