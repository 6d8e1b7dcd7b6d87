import {useIsFocused} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import AppText from '../../components/AppText';
import CheckRow from '../../components/CheckRow';
import Stack from '../../components/Stack';
import {useClockTime} from '../../hooks/useClockTime';
import type {Method, Place} from '../../model/prayers';
import {space} from '../../theme';
import {useTimesIf} from './useTimesIf';

interface Props {
  place: Place | null;
  methods: Method[];
  chosen: Method | undefined;
  onChoose(method: Method): void;
}

const TELLING = ['fajr', 'asr', 'isha'] as const;

/** Timetables to choose among, each with the times by which they can be told apart. */
export default function MethodRows({
  place,
  methods,
  chosen,
  onChoose,
}: Props): ReactElement {
  const {t} = useTranslation();
  const timesIf = useTimesIf(place);
  const timeAt = useClockTime(place?.tz ?? 'UTC');
  // Prayer and Calculation can both have them, so only those in view take the ids.
  const focused = useIsFocused();
  return (
    <Stack gap="sm" role="radiogroup" aria-label={t('options.method')}>
      {methods.map(method => {
        const day = timesIf({method});
        return (
          <CheckRow
            key={method}
            role="radio"
            title={t(`methods.${method}.name`)}
            detail={t(`methods.${method}.detail`)}
            checked={method === chosen}
            onPress={() => onChoose(method)}
            testID={focused ? `method-${method}` : undefined}>
            {day && (
              <Stack row wrap style={styles.times}>
                {TELLING.map(name => (
                  <AppText key={name} variant="caption" tone="heading">
                    {`${t(`prayers.${name}`)} ${timeAt(day.times[name])}`}
                  </AppText>
                ))}
              </Stack>
            )}
          </CheckRow>
        );
      })}
    </Stack>
  );
}

const styles = StyleSheet.create({times: {columnGap: space.md}});
