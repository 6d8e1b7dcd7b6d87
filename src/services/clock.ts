import {AppState} from 'react-native';
import {HOUR} from '../model/dates';
import {uses24Hours, zone} from './locale';
import {currentPrompt} from './prompts';
import type {Clock} from './types';

export const systemClock: Clock = {
  now: () => Date.now(),
  zone,
  offset: () => 0 - new Date().getTimezoneOffset(),
  uses24Hours,
  onForeground(listener) {
    let leftAt = AppState.currentState === 'background' ? Date.now() : null;
    let prompt: object | null = null;
    let forPrompt = false;
    // iOS passes through "inactive" for every system prompt, which is no return.
    const subscription = AppState.addEventListener('change', state => {
      if (state === 'background' && leftAt === null) {
        leftAt = Date.now();
        // A prompt explains one absence, even if it never answers.
        const earlier = prompt;
        prompt = currentPrompt();
        forPrompt = prompt !== null && prompt !== earlier;
      } else if (state === 'active' && leftAt !== null) {
        const ms = Math.max(0, Date.now() - leftAt);
        leftAt = null;
        listener({ms, forPrompt: forPrompt && ms < HOUR});
      }
    });
    return () => subscription.remove();
  },
};
