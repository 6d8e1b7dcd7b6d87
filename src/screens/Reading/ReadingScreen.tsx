import type {NativeStackScreenProps} from '@react-navigation/native-stack';
import type {ReactElement} from 'react';
import AppText from '../../components/AppText';
import Paragraphs from '../../components/Paragraphs';
import QuotationCard from '../../components/QuotationCard';
import Section from '../../components/Section';
import SubPage from '../../components/SubPage';
import SupplicationCard from '../../components/SupplicationCard';
import {getItem} from '../../content';
import {useAccess} from '../../hooks/useAccess';
import {useStrings} from '../../i18n/strings';
import type {StackRoutes} from '../../types/routes';
import LockedState from '../../widgets/premium/LockedState';
import Article from './Article';

export default function ReadingScreen({
  route,
}: NativeStackScreenProps<StackRoutes, 'Reading'>): ReactElement {
  const t = useStrings();
  const {locked} = useAccess();
  const item = getItem(route.params.id);
  const kind = t(`reading.kinds.${item.kind}`);
  if (!item.arabic) {
    return (
      <SubPage title={kind}>
        {locked(item) ? <LockedState /> : <Article item={item} />}
      </SubPage>
    );
  }
  const recited = item.kind === 'dua';
  return (
    <SubPage title={kind}>
      {recited ? (
        <SupplicationCard item={item} label={t('reading.toRecite')} />
      ) : (
        <QuotationCard item={item} label={item.title} />
      )}
      {item.body ? (
        <Section
          title={t(
            recited ? 'reading.background' : 'reading.kinds.reflection',
          )}>
          <Paragraphs text={item.body} />
        </Section>
      ) : null}
      <AppText variant="caption" tone="muted">
        {t('reading.ourMeaning')}
      </AppText>
    </SubPage>
  );
}
