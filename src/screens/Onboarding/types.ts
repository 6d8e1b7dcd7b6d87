import type {Answers} from '../../store/actions/onboarding';

export interface CardProps {
  answers: Answers;
  onAnswer(given: Answers): void;
}
