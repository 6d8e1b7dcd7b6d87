import type {ReactElement} from 'react';
import {StyleSheet, View, type ViewProps} from 'react-native';
import {space} from '../theme';

interface Props extends ViewProps {
  gap?: keyof typeof space;
  /** Side by side and centred on one line. */
  row?: boolean;
  wrap?: boolean;
  /** Takes the room that its row has left. */
  fill?: boolean;
}

export default function Stack({
  gap,
  row,
  wrap,
  fill,
  style,
  ...rest
}: Props): ReactElement {
  return (
    <View
      {...rest}
      style={[
        gap && gaps[gap],
        row && styles.row,
        wrap && styles.wrap,
        fill && styles.fill,
        style,
      ]}
    />
  );
}

const gaps = StyleSheet.create(
  Object.fromEntries(Object.entries(space).map(([name, gap]) => [name, {gap}])),
);

const styles = StyleSheet.create({
  row: {flexDirection: 'row', alignItems: 'center'},
  wrap: {flexWrap: 'wrap'},
  fill: {flex: 1},
});
