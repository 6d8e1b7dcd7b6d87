import type {ReactElement} from 'react';
import AppText from '../../components/AppText';
import Touch from '../../components/Touch';
import {radius, space, themedStyles} from '../../theme';

interface Props {
  name: string;
  where: string;
  place: number;
  onPick(place: number): void;
}

export default function CityRow({
  name,
  where,
  place,
  onPick,
}: Props): ReactElement {
  const styles = useStyles();
  return (
    <Touch
      onPress={() => onPick(place)}
      testID="city-result"
      style={styles.row}>
      <AppText variant="label" tone="heading">
        {name}
      </AppText>
      <AppText variant="caption" tone="muted">
        {where}
      </AppText>
    </Touch>
  );
}

const useStyles = themedStyles(({colors}) => ({
  row: {
    paddingVertical: space.sm + 2,
    paddingHorizontal: space.lg,
    borderRadius: radius.row,
    backgroundColor: colors.chip,
  },
}));
