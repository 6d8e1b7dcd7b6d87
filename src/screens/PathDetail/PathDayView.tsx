import {memo, type ReactElement} from 'react';
import AppText from '../../components/AppText';
import Later from '../../components/Later';
import QuotationCard from '../../components/QuotationCard';
import {getItem} from '../../content';
import {useStrings} from '../../i18n/strings';
import type {PathDay} from '../../model/content';
import PathDayBody from './PathDayBody';

interface Props {
  pathId: string;
  day: PathDay;
}

function PathDayView({pathId, day}: Props): ReactElement {
  const t = useStrings();
  const text = getItem(day.textId);
  return (
    <>
      <AppText variant="panelTitle" tone="heading" heading={2}>
        {t('path.dayTitle', {day: day.dayIndex, title: day.title})}
      </AppText>
      <QuotationCard
        item={text}
        label={t(
          text.kind === 'verse'
            ? 'reading.kinds.verse'
            : 'reading.kinds.hadith',
        )}
      />
      <Later>
        <PathDayBody pathId={pathId} day={day} />
      </Later>
    </>
  );
}

export default memo(PathDayView);
