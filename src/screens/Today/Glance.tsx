import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import AppText from '../../components/AppText';
import Icon, {type IconName} from '../../components/Icon';
import Stack from '../../components/Stack';
import Touch from '../../components/Touch';
import {radius, size, space, themedStyles} from '../../theme';

const ICONS = {
  verse: 'star',
  dua: 'heart',
  steps: 'paths',
  story: 'library',
  evening: 'isha',
} satisfies Record<string, IconName>;

export type Part = keyof typeof ICONS;

interface Props {
  /** Its part then wears the evening card's colour. */
  eveningOpen: boolean;
  onJump(part: Part): void;
}

/** What today holds, each part a tap away. */
export default function Glance({eveningOpen, onJump}: Props): ReactElement {
  const {t} = useTranslation();
  const styles = useStyles();
  const lit = eveningOpen && 'evening';
  return (
    <Stack
      row
      role="navigation"
      aria-label={t('today.glance')}
      style={styles.glance}>
      {(Object.keys(ICONS) as Part[]).map(part => (
        <Touch
          key={part}
          onPress={() => onJump(part)}
          testID={`glance-${part}`}
          style={[styles.part, part === lit && styles.night]}>
          <Icon
            name={ICONS[part]}
            size={size.iconSmall}
            tone={part === lit ? 'onDeepSoft' : undefined}
          />
          <AppText
            variant="tab"
            tone={part === lit ? 'onDeep' : 'heading'}
            crowded>
            {t(`today.parts.${part}`)}
          </AppText>
        </Touch>
      ))}
    </Stack>
  );
}

const useStyles = themedStyles(({colors}) => ({
  glance: {gap: space.xs + 2},
  part: {
    flexGrow: 1,
    flexBasis: 'auto',
    minWidth: size.badge,
    alignItems: 'center',
    gap: 2,
    paddingVertical: space.sm,
    paddingHorizontal: space.xs,
    borderRadius: radius.row,
    backgroundColor: colors.chip,
  },
  night: {backgroundColor: colors.night},
}));
