import type { Vehicle } from '@hantar/core';
import Car from 'lucide-react-native/icons/car';
import CarFront from 'lucide-react-native/icons/car-front';
import Motorbike from 'lucide-react-native/icons/motorbike';
import Truck from 'lucide-react-native/icons/truck';
import Van from 'lucide-react-native/icons/van';
import type { IconComponent } from '../ui/index.ts';

export const VEHICLE_ICONS: Record<Vehicle, IconComponent> = {
  motorcycle: Motorbike,
  car: Car,
  mpv: CarFront,
  van: Van,
  lorry: Truck,
};
