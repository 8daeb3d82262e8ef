export { Text as BaseText, View } from 'react-native';
