// After react-native-safe-area-context's specs.
import type {Device} from '../device/Device';

export const INSETS = {
  android: {top: 24, right: 0, bottom: 24, left: 0},
  ios: {top: 47, right: 0, bottom: 34, left: 0},
};

export const windowMetrics = ({system, size}: Device) => ({
  insets: INSETS[system],
  verticalCornerAdaptedInsets: INSETS[system],
  horizontalCornerAdaptedInsets: INSETS[system],
  frame: {x: 0, y: 0, ...size},
});

export function safeArea(device: Device): void {
  device.native.provide('RNCSafeAreaContext', () => ({
    plain: {
      getConstants: () => ({initialWindowMetrics: windowMetrics(device)}),
    },
  }));
}
