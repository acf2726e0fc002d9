import Animated from 'react-native-reanimated';

/** Metro evaluates a default import with its importer, and this named one on its first use. */
export const AnimatedView = Animated.View;
