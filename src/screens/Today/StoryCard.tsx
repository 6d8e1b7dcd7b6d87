import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import AppText from '../../components/AppText';
import Badge from '../../components/Badge';
import Card from '../../components/Card';
import Icon from '../../components/Icon';
import LockMark from '../../components/LockMark';
import Stack from '../../components/Stack';
import {useAccess} from '../../hooks/useAccess';
import {useOpenItem} from '../../hooks/useOpenItem';
import type {ContentItem} from '../../model/content';
import {size} from '../../theme';

interface Props {
  story: ContentItem;
  testID?: string;
}

export default function StoryCard({story, testID}: Props): ReactElement {
  const {t} = useTranslation();
  const open = useOpenItem();
  const {locked} = useAccess();
  return (
    <Card fill="tilePeach" onPress={() => open(story)} testID={testID}>
      <Stack row gap="md">
        <Badge icon="library" />
        <Stack fill>
          <AppText variant="eyebrow" tone="brand">
            {t('today.story')}
          </AppText>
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
  );
}
