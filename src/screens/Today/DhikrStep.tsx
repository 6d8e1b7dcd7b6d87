import {memo, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import ProgressBar from '../../components/ProgressBar';
import Row from '../../components/Row';
import Tick from '../../components/Tick';
import {useAppSelector} from '../../hooks/store';
import {useShowTab} from '../../hooks/useShowTab';
import {formatNumber} from '../../i18n/format';
import {selectCompletions} from '../../store/selectors/dhikr';
import {space} from '../../theme';

function DhikrStep(): ReactElement {
  const {t} = useTranslation();
  const showTab = useShowTab();
  const done = useAppSelector(
    state => state.logs[state.clock.today]?.dhikrDone ?? false,
  );
  // Once the task is done, the row keeps to the round that did it.
  const {phrase, count, target} = useAppSelector(
    state => selectCompletions(state).at(-1) ?? state.dhikr,
  );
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

export default memo(DhikrStep);

const styles = StyleSheet.create({bar: {marginTop: space.sm}});
