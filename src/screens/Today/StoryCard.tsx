import type {ReactElement} from 'react';
import AppText from '../../components/AppText';
import Badge from '../../components/Badge';
import Card from '../../components/Card';
import Icon from '../../components/Icon';
import Stack from '../../components/Stack';
import {useAccess} from '../../hooks/useAccess';
import {useOpenItem} from '../../hooks/useOpenItem';
import {useStrings} from '../../i18n/strings';
import type {ContentItem} from '../../model/content';
import {size} from '../../theme';
import LockMark from '../../components/LockMark';

interface Props {
  story: ContentItem;
  testID?: string;
}

export default function StoryCard({story, testID}: Props): ReactElement {
  const t = useStrings();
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
