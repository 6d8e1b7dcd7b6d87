import {memo, type ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import ProgressBar from '../../components/ProgressBar';
import Row from '../../components/Row';
import Tick from '../../components/Tick';
import {useFocusedSelector} from '../../hooks/useFocusedSelector';
import {formatNumber} from '../../i18n/format';
import {useStrings} from '../../i18n/strings';
import {selectCompletions} from '../../store/selectors/dhikr';
import {space} from '../../theme';
import {showTab} from '../../hooks/showTab';

function DhikrStep(): ReactElement {
  const t = useStrings();
  const done = useFocusedSelector(
    state => state.logs[state.clock.today]?.dhikrDone ?? false,
  );
  // Once the task is done, the row keeps to the round that did it.
  const {phrase, count, target} = useFocusedSelector(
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
