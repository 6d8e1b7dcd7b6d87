import type {City} from '../../model/prayers';
import {areas, cityAt, largestIn} from './list';

const SUGGESTIONS = 8;

/** Names that phones still report, and the list's name for the same zone. */
const CURRENT_NAMES = new Map([
  ['Africa/Asmera', 'Africa/Asmara'],
  ['America/Buenos_Aires', 'America/Argentina/Buenos_Aires'],
  ['America/Catamarca', 'America/Argentina/Catamarca'],
  ['America/Coral_Harbour', 'America/Atikokan'],
  ['America/Cordoba', 'America/Argentina/Cordoba'],
  ['America/Godthab', 'America/Nuuk'],
  ['America/Indianapolis', 'America/Indiana/Indianapolis'],
  ['America/Jujuy', 'America/Argentina/Jujuy'],
  ['America/Louisville', 'America/Kentucky/Louisville'],
  ['America/Mendoza', 'America/Argentina/Mendoza'],
  ['America/Montreal', 'America/Toronto'],
  ['Asia/Calcutta', 'Asia/Kolkata'],
  ['Asia/Chongqing', 'Asia/Shanghai'],
  ['Asia/Dacca', 'Asia/Dhaka'],
  ['Asia/Harbin', 'Asia/Shanghai'],
  ['Asia/Istanbul', 'Europe/Istanbul'],
  ['Asia/Kashgar', 'Asia/Urumqi'],
  ['Asia/Katmandu', 'Asia/Kathmandu'],
  ['Asia/Rangoon', 'Asia/Yangon'],
  ['Asia/Saigon', 'Asia/Ho_Chi_Minh'],
  ['Asia/Ujung_Pandang', 'Asia/Makassar'],
  ['Atlantic/Faeroe', 'Atlantic/Faroe'],
  ['Europe/Kiev', 'Europe/Kyiv'],
  ['Europe/Uzhgorod', 'Europe/Kyiv'],
  ['Europe/Zaporozhye', 'Europe/Kyiv'],
  ['Pacific/Ponape', 'Pacific/Pohnpei'],
  ['Pacific/Truk', 'Pacific/Chuuk'],
  ['Turkey', 'Europe/Istanbul'],
  ['US/Central', 'America/Chicago'],
  ['US/Eastern', 'America/New_York'],
  ['US/Mountain', 'America/Denver'],
  ['US/Pacific', 'America/Los_Angeles'],
]);

/** The largest cities that keep this zone's clock, to offer before anything is typed. */
export function suggestedCities(tz: string): City[] {
  const zone = CURRENT_NAMES.get(tz) ?? tz;
  const inZone = areas.map(area => area.tz === zone);
  return largestIn(inZone, SUGGESTIONS).map(cityAt);
}
