import { View, type ViewProps } from 'react-native';
import { radius, space, themedStyles } from '@/theme';
import { Tap, type TapProps } from './Tap';

export function Card({ style, ...rest }: ViewProps) {
  return <View style={[useStyles().card, style]} {...rest} />;
}

/** A card that is one button. It must hold no other control. */
export function TapCard({ style, ...rest }: TapProps) {
  return <Tap style={[useStyles().card, style]} {...rest} />;
}

const useStyles = themedStyles((colors) => ({
  card: {
    padding: space.lg,
    borderRadius: radius.card,
    borderWidth: 1,
    borderColor: colors.line,
    backgroundColor: colors.card,
  },
}));
