import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import QuotationCard from '../../components/QuotationCard';
import SupplicationCard from '../../components/SupplicationCard';
import {findItem} from '../../content';
import {useAppSelector} from '../../hooks/store';
import {useOpenItem} from '../../hooks/useOpenItem';
import StoryCard from './StoryCard';

/** One of the three items in today's log. It follows only its id, so writing a note leaves it alone. */
export default function DailyCard({
  slot,
}: {
  slot: 'verseId' | 'duaId' | 'storyId';
}): ReactElement | null {
  const {t} = useTranslation();
  const open = useOpenItem();
  const item = findItem(
    useAppSelector(state => state.logs[state.clock.today]?.[slot] ?? ''),
  );
  if (!item) {
    return null;
  }
  switch (slot) {
    case 'verseId':
      return (
        <QuotationCard
          item={item}
          label={t('today.verse')}
          withReflection
          onPress={() => open(item)}
          testID="today-verse"
        />
      );
    case 'duaId':
      return (
        <SupplicationCard
          item={item}
          label={t('today.supplication')}
          withNote
          onPress={() => open(item)}
          testID="today-dua"
        />
      );
    case 'storyId':
      return <StoryCard story={item} testID="today-story" />;
  }
}
