import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import AppText from '../../components/AppText';
import Badge from '../../components/Badge';
import Card from '../../components/Card';
import Eyebrow from '../../components/Eyebrow';
import Icon from '../../components/Icon';
import LockMark from '../../components/LockMark';
import Row from '../../components/Row';
import Stack from '../../components/Stack';
import {findItem, freeStoryOn} from '../../content';
import {useAppSelector} from '../../hooks/store';
import {useAccess} from '../../hooks/useAccess';
import {useOpenItem} from '../../hooks/useOpenItem';
import {selectToday} from '../../store/selectors/records';
import {size, useTheme} from '../../theme';

const ROOM_FOR_BADGE = 260;

/** The story of the day. A locked one also points to a free one. */
export default function StoryCard(): ReactElement | null {
  const {t} = useTranslation();
  const {room} = useTheme();
  const open = useOpenItem();
  const {locked} = useAccess();
  const today = useAppSelector(selectToday);
  const story = findItem(
    useAppSelector(state => state.logs[today]?.storyId ?? ''),
  );
  if (!story) {
    return null;
  }
  const free = locked(story) && freeStoryOn(today);
  return (
    <Stack gap="sm">
      <Card fill="tilePeach" onPress={() => open(story)} testID="today-story">
        <Stack row gap="md">
          {room >= ROOM_FOR_BADGE && <Badge icon="library" />}
          <Stack fill>
            <Eyebrow label={t('today.story')} />
            <AppText variant="section" tone="heading">
              {story.title}
            </AppText>
          </Stack>
          {locked(story) ? (
            <LockMark />
          ) : (
            <Icon name="forward" size={size.iconSmall} tone="brand" />
          )}
        </Stack>
        <AppText variant="small">{story.meaning}</AppText>
      </Card>
      {free && (
        <Row
          title={free.title}
          detail={t('today.freeStory')}
          onPress={() => open(free)}
          testID="today-free-story"
        />
      )}
    </Stack>
  );
}
