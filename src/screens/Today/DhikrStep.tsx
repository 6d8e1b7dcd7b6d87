import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import ProgressBar from '../../components/ProgressBar';
import Row from '../../components/Row';
import Tick from '../../components/Tick';
import {useAppSelector} from '../../hooks/store';
import {useShowTab} from '../../hooks/useShowTab';
import {formatNumber} from '../../i18n/format';
import {selectCompletions} from '../../store/selectors/dhikr';
import {areLoaded} from '../../store/selectors/records';
import {space} from '../../theme';

export default function DhikrStep(): ReactElement {
  const {t} = useTranslation();
  const showTab = useShowTab();
  const readable = useAppSelector(state => areLoaded(state, 'dhikr'));
  const done = useAppSelector(state => selectCompletions(state).length > 0);
  // Once the task is done, the row keeps to the round that did it.
  const {phrase, count, target} = useAppSelector(
    state => selectCompletions(state).at(-1) ?? state.dhikr,
  );
  if (!readable && !done) {
    return (
      <Row
        icon="dhikr"
        title={t('tabs.Dhikr')}
        detail={t('today.dhikrUnread')}
        onPress={() => showTab('Dhikr')}
        testID="today-dhikr"
      />
    );
  }
  const numbers = {
    counted: formatNumber(done ? Math.max(count, target) : count),
    target: formatNumber(target),
  };
  return (
    <Row
      icon="dhikr"
      title={phrase}
      detail={t(done ? 'today.dhikrDone' : 'today.dhikr', numbers)}
      done={done}
      end={done ? <Tick checked /> : undefined}
      onPress={() => showTab('Dhikr')}
      testID="today-dhikr">
      {!done && (
        <View style={styles.bar}>
          <ProgressBar share={count / target} />
        </View>
      )}
    </Row>
  );
}

const styles = StyleSheet.create({bar: {marginTop: space.sm}});
