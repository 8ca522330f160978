import { TransitionPresets } from '@react-navigation/stack';

// The status bar and the toolbar of the smallest phone, so that scrolling never dismisses a modal.
const MODAL_GESTURE_DISTANCE = 80;

export const PAGE_OPTIONS = { headerShown: false, cardStyle: { flex: 1 } };

export const MODAL_OPTIONS = {
  ...TransitionPresets.ModalSlideFromBottomIOS,
  gestureResponseDistance: MODAL_GESTURE_DISTANCE,
};

export function createSheetOptions(scrimColor) {
  return {
    ...TransitionPresets.ModalSlideFromBottomIOS,
    presentation: 'transparentModal',
    cardOverlayEnabled: true,
    // The navigator's gesture would cover the whole sheet. `Sheet` has one on its handle instead.
    gestureEnabled: false,
    cardStyleInterpolator: ({ current: { progress }, layouts: { screen } }) => ({
      cardStyle: {
        transform: [
          {
            translateY: progress.interpolate({
              inputRange: [0, 1],
              outputRange: [screen.height, 0],
              extrapolate: 'clamp',
            }),
          },
        ],
      },
      overlayStyle: { opacity: progress, backgroundColor: scrimColor },
    }),
  };
}
