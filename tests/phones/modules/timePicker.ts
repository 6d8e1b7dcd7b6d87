// After datetimepicker's TimePickerModule.java and RNDateTimePickerComponentView.mm.
import {DAY} from '../device/Clock';
import {Later} from '../device/Native';
import {viewsIn} from '../fabric/front';
import type {Touchscreen} from '../Touchscreen';
import {offsetIn} from './zones';

export function timePicker(phone: Touchscreen) {
  let answerDialog: ((time?: string) => void) | null = null;

  /** The picker keeps the date that it was given, in the zone that it was given. */
  function picked(time: string, given: number, zone = phone.zone) {
    const offset = offsetIn(zone, given);
    const midnight = given - ((given + offset) % DAY);
    return {timestamp: midnight + Date.parse(`1970-01-01T${time}Z`)};
  }

  const open = ({value, timeZoneName}) =>
    new Later(settle => {
      answerDialog = time => {
        answerDialog = null;
        settle(() =>
          time
            ? {action: 'timeSetAction', ...picked(time, value, timeZoneName)}
            : {action: 'dismissedAction'},
        );
      };
    });

  if (phone.system === 'android') {
    phone.native.provide('RNCTimePicker', () => ({promises: {open}}));
    // The library insists on these when it loads.
    for (const name of ['Date', 'MaterialDate', 'MaterialTime']) {
      phone.native.provide(`RNC${name}Picker`, () => ({}));
    }
  }

  return {
    /** Sets a time such as 06:45: in Android's dialog, which then closes, or on iOS's wheel. */
    choose(time: string): void {
      const {surface} = phone;
      const wheel = viewsIn(surface).find(
        ({type}) => type === 'RNDateTimePicker',
      );
      if (wheel) {
        const {date, timeZoneName} = wheel.props;
        surface.events.send(wheel, 'Change', picked(time, date, timeZoneName));
      } else if (answerDialog) {
        answerDialog(time);
      } else {
        throw new Error('No time picker is open');
      }
      phone.wait();
    },
    /** Closes Android's dialog with nothing chosen. */
    dismiss(): void {
      answerDialog!();
      phone.wait();
    },
  };
}
