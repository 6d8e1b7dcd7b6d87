import {useIsFocused} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import ProgressBar from '../../components/ProgressBar';
import Row from '../../components/Row';
import Tick from '../../components/Tick';
import {useAppSelector} from '../../hooks/store';
import {useShowTab} from '../../hooks/useShowTab';
import {formatNumber} from '../../i18n/format';
import {
  selectCompletions,
  selectUnreadableDhikr,
} from '../../store/selectors/dhikr';
import {space} from '../../theme';

export default function DhikrStep(): ReactElement {
  const {t} = useTranslation();
  const showTab = useShowTab();
  const readable = useAppSelector(
    state => selectUnreadableDhikr(state).length === 0,
  );
  const done = useAppSelector(state => selectCompletions(state).length > 0);
  const inFront = useIsFocused();
  // Once the task is done, the row keeps to the round that did it.
  const {phrase, count, target, completedOn} = useAppSelector(
    state => selectCompletions(state).at(-1) ?? state.dhikr,
    // A tap on the counter need not redraw this row behind it.
    (last, next) => !inFront || last === next,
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
  // A round that is counted on past midnight is still yesterday's.
  const soFar = completedOn ? 0 : count;
  const numbers = {
    counted: formatNumber(done ? Math.max(count, target) : soFar),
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
          <ProgressBar share={soFar / target} />
        </View>
      )}
    </Row>
  );
}

const styles = StyleSheet.create({bar: {marginTop: space.sm}});
