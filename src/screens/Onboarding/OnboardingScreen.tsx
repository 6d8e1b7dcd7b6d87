import {useNavigation} from '@react-navigation/native';
import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import AppText from '../../components/AppText';
import Button from '../../components/Button';
import Card from '../../components/Card';
import Hero from '../../components/Hero';
import IconButton from '../../components/IconButton';
import Screen from '../../components/Screen';
import Scroll from '../../components/Scroll';
import {useAppDispatch, useAppSelector} from '../../hooks/store';
import {useBackButton} from '../../hooks/useBackButton';
import {useShowTab} from '../../hooks/useShowTab';
import {finishOnboarding, type Answers} from '../../store/actions/onboarding';
import {selectPlace} from '../../store/selectors/prayer';
import {selectPathUnderWay} from '../../store/selectors/today';
import FatwaNotice from '../../widgets/legal/FatwaNotice';
import RestoreCopy from '../../widgets/storage/RestoreCopy';
import CityCard from './CityCard';
import Footer from './Footer';
import IntentionCard from './IntentionCard';
import PathCard from './PathCard';
import StepDots from './StepDots';
import TimeCard from './TimeCard';

const CARDS = [
  {answer: 'intentions', Choices: IntentionCard},
  {answer: 'preferredTime', Choices: TimeCard},
  {answer: 'city', Choices: CityCard},
  {answer: 'pathId', Choices: PathCard},
] as const;

/** Serves the first launch and "Redo". Nothing is saved before Start. */
export default function OnboardingScreen(): ReactElement {
  const {t} = useTranslation();
  const showTab = useShowTab();
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  const profile = useAppSelector(state => state.profile);
  const place = useAppSelector(selectPlace);
  const pathUnderWay = useAppSelector(selectPathUnderWay);
  const [redo] = useState(profile.onboardedAt !== null);
  const [step, setStep] = useState(0);
  const saved: Answers = redo
    ? {
        intentions: profile.intentions,
        preferredTime: profile.preferredTime,
        city: place ?? undefined,
        pathId: pathUnderWay,
      }
    : {};
  const [answers, setAnswers] = useState(saved);
  const card = CARDS.at(step);
  const name = card?.answer ?? 'notice';
  const answer = (given: Answers): void =>
    setAnswers(earlier => ({...earlier, ...given}));

  const previous = step > 0 ? () => setStep(step - 1) : null;
  useBackButton(previous);

  function skip(question: keyof Answers): void {
    answer({
      [question]: saved[question],
      ...(question === 'city' && {method: undefined}),
    });
    setStep(step + 1);
  }

  function start(): void {
    dispatch(finishOnboarding(answers));
    if (redo) {
      showTab('Today');
    }
  }

  const bar = (
    <>
      {step > 0 || redo ? (
        <IconButton
          kind="onDeep"
          icon="back"
          label={t('common.back')}
          onPress={previous ?? (() => navigation.goBack())}
          testID="onboarding-back"
        />
      ) : (
        <AppText variant="eyebrow" tone="onDeepSoft">
          {t('onboarding.greeting')}
        </AppText>
      )}
      <StepDots step={step} steps={CARDS.length} />
    </>
  );
  const hero = (
    <Hero sky="night" bar={bar}>
      <AppText variant="panelTitle" tone="onDeep" heading={1}>
        {t(`onboarding.${name}.title`)}
      </AppText>
    </Hero>
  );

  return (
    <Screen sky="night">
      <Scroll key={`${step} ${answers.city?.id}`} hero={hero}>
        <Card fill="panel" lifted>
          <AppText variant="small" tone="heading">
            {t(`onboarding.${name}.text`)}
          </AppText>
        </Card>
        {card ? (
          <card.Choices answers={answers} onAnswer={answer} />
        ) : (
          <FatwaNotice />
        )}
        {step === 0 && !redo && (
          <RestoreCopy
            kind="link"
            label={t('copy.fromOldPhone')}
            testID="onboarding-restore-copy"
          />
        )}
      </Scroll>
      <Footer>
        {card ? (
          <>
            <Button
              kind="quiet"
              label={t('onboarding.skip')}
              onPress={() => skip(card.answer)}
              testID="onboarding-skip"
              style={styles.skip}
            />
            <Button
              label={t('onboarding.continue')}
              disabled={answers[card.answer] === undefined}
              onPress={() => setStep(step + 1)}
              testID="onboarding-continue"
              style={styles.main}
            />
          </>
        ) : (
          <Button
            label={t('onboarding.start')}
            onPress={start}
            testID="onboarding-start"
            style={styles.main}
          />
        )}
      </Footer>
    </Screen>
  );
}

const styles = StyleSheet.create({skip: {flex: 1}, main: {flex: 2}});
