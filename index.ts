// Android runs a notification's handler with no screen mounted, so it is registered first.
import './src/platform/notifications';
import 'expo-router/entry';

import { opening } from './src/features/shell/launch';

// A page always has a screen to fill, so it need not wait for the router to ask for the log.
if (process.env.EXPO_OS === 'web') opening.begin();
