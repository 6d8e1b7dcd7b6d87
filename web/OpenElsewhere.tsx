import type {ReactElement} from 'react';
import Button from '../src/components/Button';
import Fallback from '../src/components/Fallback';
import {t} from '../src/i18n';
import {ThemeProvider} from '../src/theme';

export default function OpenElsewhere(): ReactElement {
  return (
    <ThemeProvider choice="system" textScale={1}>
      <Fallback title={t('elsewhere.title')} text={t('elsewhere.text')}>
        <Button
          label={t('elsewhere.resume')}
          onPress={() => location.reload()}
        />
      </Fallback>
    </ThemeProvider>
  );
}
