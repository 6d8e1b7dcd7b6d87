import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {shallowEqual} from 'react-redux';
import AppText from '../../components/AppText';
import Row from '../../components/Row';
import Sheet from '../../components/Sheet';
import Stack from '../../components/Stack';
import Tick from '../../components/Tick';
import {useAppDispatch, useAppSelector} from '../../hooks/store';
import {formatNumber, formatTime} from '../../i18n/format';
import {wallClock} from '../../model/zone';
import {resumeSession} from '../../store/actions/dhikr';
import {selectCompletions, selectUnfinished} from '../../store/selectors/dhikr';
import {radius, space, themedStyles} from '../../theme';

export default function RoundsSheet({
  onClose,
}: {
  onClose(): void;
}): ReactElement {
  const {t} = useTranslation();
  const styles = useStyles();
  const dispatch = useAppDispatch();
  const completions = useAppSelector(selectCompletions, shallowEqual);
  const unfinished = useAppSelector(selectUnfinished, shallowEqual);
  const {zone, uses24Hours} = useAppSelector(state => state.clock);
  return (
    <Sheet title={t('dhikr.today')} onClose={onClose}>
      {completions.map(({id, phrase, target, completedAt}) => (
        <Stack
          key={id}
          row
          gap="md"
          testID="dhikr-completion"
          style={styles.done}>
          <Stack fill>
            <AppText variant="label" tone="doneText">
              {phrase}
            </AppText>
            <AppText variant="caption" tone="doneText">
              {t('dhikr.completion', {
                target: formatNumber(target),
                time: formatTime(
                  wallClock(Date.parse(completedAt ?? ''), zone).minutes,
                  uses24Hours,
                ),
              })}
            </AppText>
          </Stack>
          <Tick checked />
        </Stack>
      ))}
      {unfinished.map(({id, phrase, count, target}) => (
        <Row
          key={id}
          title={phrase}
          detail={t('dhikr.resume', {
            counted: formatNumber(count),
            target: formatNumber(target),
          })}
          onPress={() => {
            dispatch(resumeSession(id));
            onClose();
          }}
          testID="dhikr-unfinished"
        />
      ))}
    </Sheet>
  );
}

const useStyles = themedStyles(({colors}) => ({
  done: {
    paddingVertical: space.md,
    paddingHorizontal: space.lg,
    borderRadius: radius.row,
    backgroundColor: colors.done,
  },
}));
