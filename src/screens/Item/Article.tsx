import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import AppText from '../../components/AppText';
import Card from '../../components/Card';
import Eyebrow from '../../components/Eyebrow';
import Paragraphs from '../../components/Paragraphs';
import Section from '../../components/Section';
import Stack from '../../components/Stack';
import type {ContentItem} from '../../model/content';

/** A story or a concept. A story's last paragraph is the app's own thought, so it stands apart. */
export default function Article({item}: {item: ContentItem}): ReactElement {
  const {t} = useTranslation();
  const end =
    item.kind === 'story' ? item.body.lastIndexOf('\n\n') : item.body.length;
  const thought = item.body.slice(end).trim();
  return (
    <>
      <Stack gap="sm">
        <AppText variant="title" tone="brand" heading={2}>
          {item.title}
        </AppText>
        <AppText variant="label" tone="heading">
          {item.meaning}
        </AppText>
      </Stack>
      <Paragraphs text={item.body.slice(0, end)} />
      {thought ? (
        <Card fill="panel">
          <Eyebrow label={t('item.thought')} />
          <Paragraphs text={thought} />
        </Card>
      ) : null}
      <Section title={t('item.sources')}>
        {item.source.split('; ').map(source => (
          <AppText key={source} variant="small" tone="muted">
            {source}
          </AppText>
        ))}
      </Section>
    </>
  );
}
