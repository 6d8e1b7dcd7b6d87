import {memo, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import AppText from '../../components/AppText';
import QuotationCard from '../../components/QuotationCard';
import {getItem} from '../../content';
import type {PathDay} from '../../model/content';
import PathDayBody from './PathDayBody';

interface Props {
  pathId: string;
  day: PathDay;
}

function PathDayView({pathId, day}: Props): ReactElement {
  const {t} = useTranslation();
  const text = getItem(day.textId);
  return (
    <>
      <AppText variant="panelTitle" tone="heading" heading={2}>
        {t('path.dayTitle', {day: day.dayIndex, title: day.title})}
      </AppText>
      <QuotationCard
        item={text}
        label={t(
          text.kind === 'verse' ? 'item.kinds.verse' : 'item.kinds.hadith',
        )}
      />
      <PathDayBody pathId={pathId} day={day} />
    </>
  );
}

export default memo(PathDayView);
