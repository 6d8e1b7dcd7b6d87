import type {IconName} from '../../components/Icon';
import type {Colour} from '../../theme';

interface Look {
  icon: IconName;
  fill: Colour;
}

const LOOKS: Partial<Record<string, Look>> = {
  'inner-peace': {icon: 'leaf', fill: 'tileGreen'},
  forgiveness: {icon: 'heart', fill: 'tilePink'},
  'calming-down': {icon: 'waves', fill: 'tileBlue'},
  contentment: {icon: 'bowl', fill: 'tilePeach'},
  'kind-speech': {icon: 'speech', fill: 'tilePink'},
  'praying-on-time': {icon: 'clock', fill: 'tileGreen'},
  'digital-calm': {icon: 'phone', fill: 'tilePeach'},
  'fresh-starts': {icon: 'sprout', fill: 'tileBlue'},
};

export const lookOf = (pathId: string): Look =>
  LOOKS[pathId] ?? {icon: 'paths', fill: 'tileGreen'};
