import type {ReactElement} from 'react';
import {StyleSheet} from 'react-native';
import Card from '../../components/Card';
import type {DateKey} from '../../model/dates';
import {TIME_NAMES} from '../../model/prayers';
import {space} from '../../theme';
import TimeCell from './TimeCell';

export default function TimeStrip({date}: {date: DateKey}): ReactElement {
  return (
    <Card fill="panel" snug lifted style={styles.strip}>
      {TIME_NAMES.map(name => (
        <TimeCell key={name} date={date} name={name} />
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  strip: {flexDirection: 'row', flexWrap: 'wrap', gap: 0, padding: space.sm},
});
