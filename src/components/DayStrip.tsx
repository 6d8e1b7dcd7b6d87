import type {ReactElement} from 'react';
import {View} from 'react-native';
import {GUTTER, radius, size, space, themedStyles} from '../theme';
import AppText from './AppText';
import Icon from './Icon';
import Stack from './Stack';
import Touch from './Touch';

export interface StripDay {
  id: string;
  caption: string;
  number: number;
  /** What a screen reader says. */
  label: string;
  state: 'todo' | 'partly' | 'done' | 'locked';
  chosen: boolean;
  testID: string;
}

interface Props {
  label: string;
  days: StripDay[];
  /** It spans a snug lime panel, and not the page. */
  inPanel?: boolean;
  onChoose(id: string): void;
}

export const STRIP_WIDTH = 7 * size.target;

function DayCell({
  id,
  caption,
  number,
  label,
  state,
  chosen,
  inPanel,
  onChoose,
  testID,
}: StripDay & Pick<Props, 'inPanel' | 'onChoose'>): ReactElement {
  const styles = useStyles();
  return (
    <Touch
      role="radio"
      aria-checked={chosen}
      aria-label={label}
      disabled={state === 'locked'}
      onPress={() => onChoose(id)}
      testID={testID}
      style={styles.day}>
      <AppText variant="tab" tone={chosen ? 'brand' : 'muted'} crowded>
        {caption}
      </AppText>
      <View
        style={[
          styles.disc,
          styles[state],
          inPanel && state === 'todo' && styles.todoInPanel,
          chosen && styles.chosenDisc,
        ]}>
        <AppText
          variant="smallStrong"
          tone={chosen ? 'onBrand' : state === 'locked' ? 'muted' : 'heading'}
          crowded>
          {number}
        </AppText>
        {state === 'done' && (
          <View style={styles.mark}>
            <Icon name="check" size={space.md} tone="doneText" />
          </View>
        )}
      </View>
    </Touch>
  );
}

export default function DayStrip({
  label,
  days,
  inPanel,
  onChoose,
}: Props): ReactElement {
  const styles = useStyles();
  return (
    <Stack
      row
      role="radiogroup"
      aria-label={label}
      style={inPanel ? styles.inPanel : styles.strip}>
      {days.map(day => (
        <DayCell key={day.id} {...day} inPanel={inPanel} onChoose={onChoose} />
      ))}
    </Stack>
  );
}

const DISC = 36;

const useStyles = themedStyles(({colors}) => ({
  // Seven full targets need more than a 320-wide page leaves between its gutters.
  strip: {marginHorizontal: (320 - STRIP_WIDTH) / 2 - GUTTER},
  inPanel: {alignSelf: 'center', width: '100%', minWidth: STRIP_WIDTH},
  day: {
    flex: 1,
    alignItems: 'center',
    gap: space.xs,
    paddingVertical: space.xs,
  },
  disc: {
    width: DISC,
    height: DISC,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.round,
    borderWidth: 1.5,
  },
  todo: {borderColor: colors.chip, backgroundColor: colors.chip},
  todoInPanel: {borderColor: colors.card, backgroundColor: colors.card},
  partly: {borderColor: colors.accent, backgroundColor: colors.card},
  done: {borderColor: colors.doneEdge, backgroundColor: colors.done},
  locked: {borderColor: colors.border, borderStyle: 'dashed', borderWidth: 1},
  chosenDisc: {borderColor: colors.brand, backgroundColor: colors.brand},
  mark: {
    position: 'absolute',
    right: -space.xs - 1,
    bottom: -space.xs - 1,
    padding: 1,
    borderRadius: radius.round,
    borderWidth: 1.5,
    borderColor: colors.page,
    backgroundColor: colors.done,
  },
}));
