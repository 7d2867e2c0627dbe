import { Ionicons, type IoniconsIconName } from '@react-native-vector-icons/ionicons/static';
import type { ColorName } from '../constants/colors';
import { useColors } from '../hooks/useTheme';

export type IconName = IoniconsIconName;

interface IconProps {
  name: IconName;
  size?: number;
  color?: ColorName;
}

/** Decorative: the control around it carries the label. */
export function Icon({ name, size = 20, color = 'primaryText' }: IconProps) {
  const colors = useColors();
  return <Ionicons aria-hidden name={name} size={size} color={colors[color]} />;
}
