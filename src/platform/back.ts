import { BackHandler } from 'react-native';

/** Takes over Android's Back until the returned function is called. */
export function interceptBack(onBack: () => void): () => void {
  const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
    onBack();
    return true;
  });
  return () => subscription.remove();
}
