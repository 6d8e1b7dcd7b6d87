import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import Section from '../../components/Section';
import {methodsInUse} from '../../content/timeSettings';
import type {Method} from '../../model/prayers';
import type {NamedPlace} from '../../model/profile';
import MethodRows from './MethodRows';
import TimesPreview from './TimesPreview';

interface Props {
  place: NamedPlace;
  /** Absent until the user has chosen one in that country. */
  method: Method | undefined;
  onChoose(method: Method): void;
}

/** What a city that has just been picked gives, with the choice of timetables where its mosques differ. */
export default function CityTimetable({
  place,
  method,
  onChoose,
}: Props): ReactElement {
  const {t} = useTranslation();
  const inUse = methodsInUse(place);
  const chosen = method ?? inUse[0];
  return (
    <>
      <TimesPreview place={place} method={chosen} />
      {inUse.length > 1 && (
        <Section title={t('options.which')} note={t('options.mosquesDiffer')}>
          <MethodRows
            place={place}
            methods={[...new Set([...inUse, chosen])]}
            chosen={chosen}
            onChoose={onChoose}
          />
        </Section>
      )}
    </>
  );
}
