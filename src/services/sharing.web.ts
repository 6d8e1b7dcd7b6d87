import {asPrompt} from './prompts';
import type {Sharing} from './types';

export const deviceSharing: Sharing = {
  async share(text) {
    if (!navigator.share) {
      await navigator.clipboard.writeText(text);
      return 'copied';
    }
    try {
      await asPrompt(() => navigator.share({text}));
      return 'shared';
    } catch (error) {
      if (Object(error).name === 'AbortError') {
        return 'cancelled';
      }
      throw error;
    }
  },
};
