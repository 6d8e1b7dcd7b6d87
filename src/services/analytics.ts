import {deviceLog} from './log';
import type {Analytics, UsageEvent} from './types';

const MOST_KEPT = 1000;

export function localAnalytics(): Analytics & {events: UsageEvent[]} {
  const events: UsageEvent[] = [];
  return {
    sends: false,
    events,
    track(name) {
      events.push(name);
      events.splice(0, events.length - MOST_KEPT);
    },
  };
}

export const sendingAnalytics = (address: string): Analytics => ({
  sends: true,
  track(name) {
    fetch(address, {method: 'POST', body: name, credentials: 'omit'}).catch(
      error => deviceLog.error('usage.send', error),
    );
  },
});

export const analyticsFor = (address: string): Analytics =>
  address ? sendingAnalytics(address) : localAnalytics();
