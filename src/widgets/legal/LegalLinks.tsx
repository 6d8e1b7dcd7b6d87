import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {legal} from '../../../app.json';
import Button from '../../components/Button';
import Stack from '../../components/Stack';
import {useAppDispatch} from '../../hooks/store';
import {followLink} from '../../store/actions/links';

/** The publisher's pages, which the stores require inside the app. Each shows once app.json has its address. */
export default function LegalLinks(): ReactElement | null {
  const {t} = useTranslation();
  const dispatch = useAppDispatch();
  const pages = (['privacyPolicy', 'termsOfUse'] as const).filter(
    page => legal[page],
  );
  return pages.length > 0 ? (
    <Stack row wrap style={styles.links}>
      {pages.map(page => (
        <Button
          key={page}
          kind="link"
          role="link"
          label={t(`about.${page}`)}
          onPress={() => dispatch(followLink(legal[page]))}
        />
      ))}
    </Stack>
  ) : null;
}

const styles = StyleSheet.create({links: {justifyContent: 'center'}});
