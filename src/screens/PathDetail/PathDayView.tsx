import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import AppText from '../../components/AppText';
import Paragraphs from '../../components/Paragraphs';
import {getItem} from '../../content';
import type {PathDay} from '../../model/content';
import PathWords from '../../widgets/paths/PathWords';
import ScriptureCard from '../../widgets/scripture/ScriptureCard';
import PathQuestion from './PathQuestion';
import PathTask from './PathTask';

interface Props {
  pathId: string;
  day: PathDay;
  /** A day that a new start has locked again shows only what the user wrote for it. */
  unlocked: boolean;
}

export default function PathDayView({
  pathId,
  day,
  unlocked,
}: Props): ReactElement {
  const {t} = useTranslation();
  const text = getItem(day.textId);
  const reading = getItem(day.readingId);
  return (
    <>
      <AppText variant="panelTitle" tone="heading" heading={2}>
        {t('path.dayTitle', {day: day.dayIndex, title: day.title})}
      </AppText>
      {unlocked && (
        <>
          <ScriptureCard item={text} label={t(`item.kinds.${text.kind}`)} />
          <Paragraphs text={reading.body} />
          {reading.source ? (
            <AppText variant="caption" tone="muted">
              {t('path.alsoFrom', {source: reading.source})}
            </AppText>
          ) : null}
          <ScriptureCard
            item={getItem(day.duaId)}
            label={t('item.kinds.dua')}
          />
          <PathTask pathId={pathId} day={day} />
        </>
      )}
      <PathWords
        key={day.dayIndex}
        pathId={pathId}
        day={day.dayIndex}
        testID="path-words"
      />
      {unlocked && <PathQuestion pathId={pathId} day={day} />}
    </>
  );
}
