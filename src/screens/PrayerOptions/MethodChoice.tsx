import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import Button from '../../components/Button';
import Notice from '../../components/Notice';
import Section from '../../components/Section';
import {methodsInUse} from '../../content/timeSettings';
import {useAppDispatch, useAppSelector} from '../../hooks/store';
import {METHODS, type Method} from '../../model/prayers';
import {isChecked} from '../../model/times';
import {selectChoices, selectPlace} from '../../store/selectors/prayer';
import {methodChosen} from '../../store/slices/profile';
import MethodRows from '../../widgets/prayer/MethodRows';

const ALWAYS_SHOWN: Method[] = ['mwl', 'diyanet'];

export default function MethodChoice(): ReactElement {
  const {t} = useTranslation();
  const dispatch = useAppDispatch();
  const place = useAppSelector(selectPlace);
  const inUse = place ? methodsInUse(place) : [];
  const chosen: Method | undefined =
    useAppSelector(selectChoices).method ?? inUse[0];
  const [atOpening] = useState(chosen);
  const [showAll, setShowAll] = useState(false);
  const methods = new Set([
    ...inUse,
    ...ALWAYS_SHOWN,
    ...(atOpening ? [atOpening] : []),
    ...(showAll ? METHODS : []),
  ]);
  return (
    <Section
      title={t('options.method')}
      note={t(
        inUse.length > 1 ? 'options.mosquesDiffer' : 'options.methodNote',
      )}>
      <MethodRows
        place={place}
        methods={[...methods]}
        chosen={chosen}
        onChoose={method => dispatch(methodChosen(method))}
      />
      {!showAll && (
        <Button
          kind="link"
          label={t('options.showAll')}
          onPress={() => setShowAll(true)}
          testID="methods-all"
        />
      )}
      {place && chosen && !isChecked(chosen, place) && (
        <Notice text={t('options.unchecked')} testID="method-unchecked" />
      )}
    </Section>
  );
}
