import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import AppText from '../../components/AppText';
import Tick from '../../components/Tick';
import Touch from '../../components/Touch';
import {useAppDispatch, useAppSelector} from '../../hooks/store';
import {isMarked} from '../../model/marks';
import type {DatedPrayer} from '../../model/prayerNow';
import {markPrayer} from '../../store/actions/marks';
import {areLoaded} from '../../store/selectors/records';
import {radius, size, space, themedStyles} from '../../theme';

/** The box of a prayer at hand. */
export default function MarkChip({
  prayer,
  date,
  testID,
}: DatedPrayer & {testID: string}): ReactElement | null {
  const {t} = useTranslation();
  const styles = useStyles();
  const dispatch = useAppDispatch();
  const done = useAppSelector(state => isMarked(state.marks[date], prayer));
  return useAppSelector(state => areLoaded(state, `marks/${date}`)) ? (
    <Touch
      role="checkbox"
      aria-checked={done}
      onPress={() => dispatch(markPrayer(date, prayer, !done))}
      testID={testID}
      style={[styles.chip, done && styles.done]}>
      <AppText variant="label" tone={done ? 'doneText' : 'heading'}>
        {t(`prayers.${prayer}`)}
      </AppText>
      <Tick checked={done} />
    </Touch>
  ) : null;
}

const useStyles = themedStyles(({colors}) => ({
  chip: {
    flexGrow: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: space.sm,
    minHeight: size.badge,
    paddingHorizontal: space.md,
    borderRadius: radius.row,
    backgroundColor: colors.card,
  },
  done: {backgroundColor: colors.done},
}));
