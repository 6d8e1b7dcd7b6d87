import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import AppText from '../../components/AppText';
import Card from '../../components/Card';
import Icon from '../../components/Icon';
import Stack from '../../components/Stack';
import {useClockTime} from '../../hooks/useClockTime';
import {causeOfGap} from '../../model/prayerNow';
import {TIME_NAMES, type Method} from '../../model/prayers';
import type {NamedPlace} from '../../model/profile';
import {space, themedStyles} from '../../theme';
import {useTimesIf} from './useTimesIf';

interface Props {
  place: NamedPlace;
  method: Method;
}

/** Today's six times, and whose timetable they follow. */
export default function TimesPreview({place, method}: Props): ReactElement {
  const {t} = useTranslation();
  const styles = useStyles();
  const day = useTimesIf(place)({method});
  const timeAt = useClockTime(place.tz);
  return (
    <Card fill="panel" snug testID="times-preview">
      <AppText variant="eyebrow" tone="brand" centred>
        {t('options.todayIn', {city: place.name})}
      </AppText>
      <Stack row wrap style={styles.cells}>
        {TIME_NAMES.map(name => (
          <Stack key={name} accessible style={styles.cell}>
            <Icon name={name} />
            <AppText variant="caption" tone="heading">
              {t(`prayers.${name}`)}
            </AppText>
            <AppText
              variant="strong"
              tone="heading"
              centred
              tabular
              testID={`preview-${name}`}>
              {timeAt(day?.times[name] ?? null)}
            </AppText>
            {day?.estimated.includes(name) && (
              <AppText variant="tab" tone="muted">
                {t('prayer.estimate')}
              </AppText>
            )}
          </Stack>
        ))}
      </Stack>
      <AppText variant="caption" centred>
        {t('options.follows', {name: t(`methods.${method}.name`)})}
      </AppText>
      {day && Object.values(day.times).includes(null) && (
        <AppText variant="caption" centred>
          {t('missing.dash', {why: t(`missing.why.${causeOfGap(day)}`)})}
        </AppText>
      )}
    </Card>
  );
}

const ROOM_FOR_THREE = 290;

const useStyles = themedStyles(({room}) => ({
  cells: {alignItems: 'flex-start'},
  cell: {
    width: room < ROOM_FOR_THREE ? '50%' : '33.33%',
    alignItems: 'center',
    paddingVertical: space.xs + 2,
  },
}));
