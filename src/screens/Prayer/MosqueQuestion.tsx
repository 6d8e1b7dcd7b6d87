import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import Button from '../../components/Button';
import Section from '../../components/Section';
import {methodsInUse} from '../../content/timeSettings';
import {useAppDispatch, useAppSelector} from '../../hooks/store';
import {useSitting} from '../../hooks/useSitting';
import type {Method} from '../../model/prayers';
import {selectChoices, selectPlace} from '../../store/selectors/prayer';
import {methodChosen} from '../../store/slices/profile';
import MethodRows from '../../widgets/prayer/MethodRows';

/** Where mosques differ, asks which timetable matches, until the user has answered for that country. */
export default function MosqueQuestion(): ReactElement | null {
  const {t} = useTranslation();
  const dispatch = useAppDispatch();
  const place = useAppSelector(selectPlace);
  const {method} = useAppSelector(selectChoices);
  const [comparing, setComparing] = useSitting<boolean>();
  const inUse = place ? methodsInUse(place) : [];

  function choose(chosen: Method, stay: boolean): void {
    setComparing(stay);
    dispatch(methodChosen(chosen));
  }

  return inUse.length > 1 && (!method || comparing) ? (
    <Section title={t('options.which')} note={t('options.mosquesDiffer')}>
      <MethodRows
        place={place}
        methods={inUse}
        chosen={method ?? inUse[0]}
        onChoose={chosen => choose(chosen, true)}
      />
      <Button
        kind="quiet"
        label={t('options.keep')}
        onPress={() => choose(method ?? inUse[0], false)}
        testID="method-keep"
      />
    </Section>
  ) : null;
}
