import { Navigator } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { View } from '@/ui/plain';

import { ScreenCrash } from '../recovery/CrashScreen';

function Screens(): ReactElement {
  const { state, descriptors, NavigationContent } = Navigator.useContext();
  return (
    <NavigationContent>
      {state.routes.map(({ key }, place) => (
        <View
          key={key}
          aria-hidden={place !== state.index}
          style={[styles.screen, place !== state.index && styles.covered]}
        >
          {descriptors[key]?.render()}
        </View>
      ))}
    </NavigationContent>
  );
}

/**
 * The router's own stack takes a covered screen out of a browser's layout, where a list would measure
 * every row as having no height, and mount them all. Here it stays as it was, as on a phone.
 */
export function AppStack(): ReactElement {
  return (
    <Navigator unstable_screenErrorBoundary={ScreenCrash}>
      <Screens />
    </Navigator>
  );
}

const styles = StyleSheet.create({
  screen: { ...StyleSheet.absoluteFill, zIndex: 0 },
  covered: { contentVisibility: 'hidden' } as object,
});
