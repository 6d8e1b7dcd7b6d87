import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import Button from '../../components/Button';
import {useAppSelector} from '../../hooks/store';
import {selectCompletions} from '../../store/selectors/dhikr';
import {radius, useTheme} from '../../theme';
import RoundsSheet from './RoundsSheet';

const ROOM_FOR_BOTH = 345;

/** Opens today's sessions, once there are any. A paused count is always named, so that it is not taken for lost. */
export default function Rounds(): ReactElement {
  const {t} = useTranslation();
  const {room} = useTheme();
  const rounds = useAppSelector(state => selectCompletions(state).length);
  const paused = useAppSelector(state => state.paused.length);
  const [open, setOpen] = useState(false);
  const label = [
    rounds > 0 && t('dhikr.rounds', {rounds}),
    paused > 0 && t('dhikr.paused', {paused}),
  ]
    .filter(Boolean)
    .slice(room < ROOM_FOR_BOTH ? -1 : 0)
    .join(' · ');
  if (open && label === '') {
    setOpen(false);
  }
  return (
    <>
      {label !== '' && (
        <Button
          kind="quiet"
          label={label}
          onPress={() => setOpen(true)}
          testID="dhikr-completions"
          style={styles.pill}
        />
      )}
      {open && <RoundsSheet onClose={() => setOpen(false)} />}
    </>
  );
}

// It appears in mid-count, so even in large text it must not make the header taller.
const styles = StyleSheet.create({
  pill: {paddingVertical: 0, borderRadius: radius.round},
});
