export { View as CanvasHolder } from 'react-native';
