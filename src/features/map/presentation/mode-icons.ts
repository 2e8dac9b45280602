import type { LucideIcon } from 'lucide-react-native';
import BusFront from 'lucide-react-native/icons/bus-front';
import CableCar from 'lucide-react-native/icons/cable-car';
import Ship from 'lucide-react-native/icons/ship';
import TrainFront from 'lucide-react-native/icons/train-front';
import TramFront from 'lucide-react-native/icons/tram-front';

import type { Mode } from '@/core/api/types';

export const ICONS_BY_MODE: Readonly<Record<Mode, LucideIcon>> = {
  tram: TramFront,
  bus: BusFront,
  coach: BusFront,
  suburban_rail: TrainFront,
  regional_rail: TrainFront,
  long_distance_rail: TrainFront,
  ferry: Ship,
  cableway: CableCar,
};
