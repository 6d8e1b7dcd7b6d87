import {Share} from 'react-native';
import {asPrompt} from './prompts';
import type {Sharing} from './types';

export const deviceSharing: Sharing = {
  async share(message) {
    const {action} = await asPrompt(() => Share.share({message}));
    return action === Share.dismissedAction ? 'cancelled' : 'shared';
  },
};
