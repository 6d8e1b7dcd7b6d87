// After NativeAnimatedModule.js. Nothing moves: an animation only ends when its frames would have.
import {FRAME, type Cancel} from '../device/Clock';
import type {Device} from '../device/Device';
import {EMITTER} from '../device/Native';

const FRAMES_OF_A_SPRING = 30;

const UNWATCHED = [
  'addAnimatedEventToView',
  'connectAnimatedNodes',
  'connectAnimatedNodeToShadowNodeFamily',
  'connectAnimatedNodeToView',
  'createAnimatedNode',
  'disconnectAnimatedNodeFromView',
  'disconnectAnimatedNodes',
  'dropAnimatedNode',
  'extractAnimatedNodeOffset',
  'finishOperationBatch',
  'flattenAnimatedNodeOffset',
  'removeAnimatedEventFromView',
  'restoreDefaultValues',
  'setAnimatedNodeOffset',
  'setAnimatedNodeValue',
  'startListeningToAnimatedNodeValue',
  'startOperationBatch',
  'stopListeningToAnimatedNodeValue',
  'updateAnimatedNodeConfig',
];

export function animated({native, clock}: Device): void {
  native.provide('NativeAnimatedModule', () => {
    const running = new Map<number, Cancel>();
    return {
      plain: {
        ...EMITTER,
        ...Object.fromEntries(UNWATCHED.map(name => [name, () => {}])),
      },
      calls: {
        getValue() {},
        startAnimatingNode(id, _node, {frames, toValue}, ended) {
          const takes = (frames?.length ?? FRAMES_OF_A_SPRING) * FRAME;
          const cancel = clock.after(takes, () => {
            running.delete(id);
            ended({finished: true, value: toValue});
          });
          running.set(id, () => {
            cancel();
            ended({finished: false});
          });
        },
        stopAnimation(id) {
          running.get(id)?.();
          running.delete(id);
        },
      },
    };
  });
}
