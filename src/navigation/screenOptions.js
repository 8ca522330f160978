import { TransitionPresets } from '@react-navigation/stack';

// Sheets start low on the screen, so a swipe must dismiss them from any height.
const SHEET_GESTURE_DISTANCE = 2000;

export const PAGE_OPTIONS = { headerShown: false, cardStyle: { flex: 1 } };

export const MODAL_OPTIONS = { ...TransitionPresets.ModalSlideFromBottomIOS };

export function createSheetOptions(scrimColor) {
  return {
    ...TransitionPresets.ModalSlideFromBottomIOS,
    presentation: 'transparentModal',
    cardOverlayEnabled: true,
    gestureEnabled: true,
    gestureResponseDistance: SHEET_GESTURE_DISTANCE,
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
