import DateTimePicker, {
  DateTimePickerAndroid,
} from '@react-native-community/datetimepicker';
import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Platform, StyleSheet} from 'react-native';
import {formatTime} from '../i18n/format';
import {DAY, MINUTE, minutesOf, timeOf} from '../model/dates';
import {useTheme} from '../theme';
import Button from './Button';
import Row from './Row';
import Sheet from './Sheet';

export interface TimeRowProps {
  label: string;
  /** Such as 07:30. */
  time: string;
  uses24Hours: boolean;
  onChange(time: string): void;
  testID: string;
}

// The picker runs in UTC, so that neither a stale zone nor a clock change can move the time.
const SOME_MIDNIGHT = Date.UTC(2027, 0, 1);
const timeIn = (date: Date): string =>
  timeOf(Math.floor((date.getTime() % DAY) / MINUTE));

export default function TimeRow({
  label,
  time,
  uses24Hours,
  onChange,
  testID,
}: TimeRowProps): ReactElement {
  const {t} = useTranslation();
  const {isDark} = useTheme();
  const [draft, setDraft] = useState<Date | null>(null);
  const close = (): void => setDraft(null);

  function save(date: Date): void {
    close();
    onChange(timeIn(date));
  }

  function open(): void {
    const value = new Date(SOME_MIDNIGHT + minutesOf(time) * MINUTE);
    if (Platform.OS === 'android') {
      // As a component it would reopen, and reset its hands, whenever this row redraws.
      DateTimePickerAndroid.open({
        mode: 'time',
        timeZoneName: 'UTC',
        is24Hour: uses24Hours,
        value,
        onValueChange: (_, date) => save(date),
      });
    } else {
      setDraft(value);
    }
  }

  return (
    <>
      <Row
        icon="clock"
        title={formatTime(minutesOf(time), uses24Hours)}
        detail={label}
        onPress={open}
        testID={testID}
      />
      {draft && (
        // The wheel is 320 wide, which is more than a dialog has.
        <Sheet
          title={label}
          onClose={close}
          closeTestID="dialog-cancel"
          footer={
            <Button
              label={t('common.save')}
              onPress={() => save(draft)}
              testID="dialog-confirm"
            />
          }>
          <DateTimePicker
            mode="time"
            timeZoneName="UTC"
            display="spinner"
            themeVariant={isDark ? 'dark' : 'light'}
            value={draft}
            style={styles.wheel}
            onValueChange={(_, date) => setDraft(date)}
          />
        </Sheet>
      )}
    </>
  );
}

const styles = StyleSheet.create({wheel: {alignSelf: 'center'}});
