import {useIsFocused} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import AppText from '../../components/AppText';
import Button from '../../components/Button';
import Stack from '../../components/Stack';
import {useAppDispatch, useAppSelector} from '../../hooks/store';
import type {Path} from '../../model/content';
import {dayToPickUp, firstUndoneDay} from '../../model/paths';
import {resumePath} from '../../store/actions/paths';
import {size, space} from '../../theme';

interface Props {
  path: Path;
  /** For someone who has chosen to go on without that day. */
  quiet?: boolean;
}

/** Offers a path's first undone day, where the path is not the current one or its calendar has moved on. */
export default function PickUp({path, quiet}: Props): ReactElement | null {
  const {t} = useTranslation();
  const dispatch = useAppDispatch();
  // Today and the path's page both have one, so only the one in view takes the id.
  const focused = useIsFocused();
  const day = useAppSelector(({paths, profile, clock}) => {
    const progress = paths[path.id];
    return (
      progress &&
      (profile.activePathId === path.id
        ? dayToPickUp(progress, clock.today)
        : firstUndoneDay(progress))
    );
  });
  return day ? (
    <Stack gap="xs" style={styles.offer}>
      <Button
        kind={quiet ? 'quiet' : 'main'}
        label={t('path.resume', {day})}
        onPress={() => dispatch(resumePath(path.id))}
        testID={focused ? 'path-resume' : undefined}
        style={styles.button}
      />
      <AppText variant="caption" centred>
        {t('path.resumeNote', {title: path.days[day - 1].title})}
      </AppText>
    </Stack>
  ) : null;
}

const styles = StyleSheet.create({
  offer: {marginBottom: space.xs},
  button: {minHeight: size.button},
});
