import type {NativeStackScreenProps} from '@react-navigation/native-stack';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import AppText from '../../components/AppText';
import Paragraphs from '../../components/Paragraphs';
import Section from '../../components/Section';
import SubPage from '../../components/SubPage';
import {getItem} from '../../content';
import {useAccess} from '../../hooks/useAccess';
import type {StackRoutes} from '../../types/routes';
import LockedState from '../../widgets/premium/LockedState';
import ScriptureCard from '../../widgets/scripture/ScriptureCard';
import Article from './Article';

export default function ItemScreen({
  route,
}: NativeStackScreenProps<StackRoutes, 'Item'>): ReactElement {
  const {t} = useTranslation();
  const {locked} = useAccess();
  const item = getItem(route.params.id);
  const kind = t(`item.kinds.${item.kind}`);
  if (!item.arabic || locked(item)) {
    return (
      <SubPage title={kind}>
        {locked(item) ? <LockedState /> : <Article item={item} />}
      </SubPage>
    );
  }
  const recited = item.kind === 'dua';
  return (
    <SubPage title={kind}>
      <ScriptureCard
        item={item}
        label={recited ? t('item.toRecite') : item.title}
      />
      {item.body ? (
        <Section
          title={t(recited ? 'item.background' : 'item.kinds.reflection')}>
          <Paragraphs text={item.body} />
        </Section>
      ) : null}
      <AppText variant="caption" tone="muted">
        {t('item.ourMeaning')}
      </AppText>
    </SubPage>
  );
}
