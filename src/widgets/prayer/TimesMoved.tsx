import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import Button from '../../components/Button';
import Notice from '../../components/Notice';
import Stack from '../../components/Stack';
import {useAppDispatch, useAppSelector} from '../../hooks/store';
import {selectTimeSettings} from '../../store/selectors/prayer';
import {preferencesChanged} from '../../store/slices/profile';

/** Tells, once, someone whose default an update has changed. */
export default function TimesMoved(): ReactElement | null {
  const {t} = useTranslation();
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  const former = useAppSelector(state => state.profile.formerMethod);
  const method = useAppSelector(selectTimeSettings)?.method;
  const city = useAppSelector(state => state.profile.place?.name);
  const told = (): unknown =>
    dispatch(preferencesChanged({formerMethod: null}));
  return former && method && former !== method ? (
    <Notice
      icon="clock"
      text={t('options.moved', {
        city,
        name: t(`methods.${method}.name`),
        former: t(`methods.${former}.name`),
      })}
      testID="times-moved">
      <Stack>
        <Button
          kind="quiet"
          label={t('common.understood')}
          onPress={told}
          testID="times-moved-close"
        />
        <Button
          kind="link"
          label={t('options.compare')}
          onPress={() => {
            told();
            navigation.navigate('PrayerOptions');
          }}
        />
      </Stack>
    </Notice>
  ) : null;
}
