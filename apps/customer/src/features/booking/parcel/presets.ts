import type { Parcel } from '@hantar/core';
import Armchair from 'lucide-react-native/icons/armchair';
import BedDouble from 'lucide-react-native/icons/bed-double';
import Bike from 'lucide-react-native/icons/bike';
import Box from 'lucide-react-native/icons/box';
import Cake from 'lucide-react-native/icons/cake';
import FileText from 'lucide-react-native/icons/file-text';
import Flower2 from 'lucide-react-native/icons/flower-2';
import Laptop from 'lucide-react-native/icons/laptop';
import Luggage from 'lucide-react-native/icons/luggage';
import Package from 'lucide-react-native/icons/package';
import Refrigerator from 'lucide-react-native/icons/refrigerator';
import Sofa from 'lucide-react-native/icons/sofa';
import Tv from 'lucide-react-native/icons/tv';
import Utensils from 'lucide-react-native/icons/utensils';
import WashingMachine from 'lucide-react-native/icons/washing-machine';
import type { IconComponent } from '../../../ui/index.ts';

/** An everyday thing, at a size that is typical of it when packed. */
export interface Preset extends Omit<Parcel, 'count'> {
  icon: IconComponent;
  /** Matches a phrase that ends in its name: "pandan cake", but not "cake stand". */
  phrase: RegExp;
}

const endingIn = (names: string): RegExp => new RegExp(`(^|[^a-z])(${names})$`, 'i');
const UPRIGHT = { upright: true };
const DELICATE = { upright: true, nothingOnTop: true };

export const SMALL_PARCEL: Preset = {
  name: 'Small parcel',
  icon: Package,
  sizeCm: [25, 20, 10],
  weightKg: 1,
  phrase: endingIn('parcels?|packages?'),
};

export const PRESETS: Preset[] = [
  {
    name: 'Documents',
    icon: FileText,
    sizeCm: [33, 24, 3],
    weightKg: 0.5,
    phrase: endingIn('documents?|letters?|envelopes?|papers|contracts?|passports?'),
  },
  SMALL_PARCEL,
  {
    name: 'Food',
    icon: Utensils,
    sizeCm: [25, 20, 12],
    weightKg: 1,
    ...UPRIGHT,
    phrase: endingIn(
      'food|meals?|bentos?|tarts?|cookies?|kueh|kuih|brownies?|pastry|pastries|bread|(cup|moon)cakes?',
    ),
  },
  {
    name: 'Cake',
    icon: Cake,
    sizeCm: [26, 26, 15],
    weightKg: 1.5,
    ...DELICATE,
    stacksTo: 2,
    phrase: endingIn('(cheese)?cakes?|kek|lapis|chiffon|蛋糕'),
  },
  {
    name: 'Flowers',
    icon: Flower2,
    sizeCm: [30, 30, 50],
    weightKg: 1.5,
    ...DELICATE,
    phrase: endingIn('flowers?|bouquets?|roses'),
  },
  {
    name: 'Laptop',
    icon: Laptop,
    sizeCm: [36, 25, 5],
    weightKg: 2.5,
    phrase: endingIn('laptops?|macbooks?'),
  },
  { name: 'Carton', icon: Box, sizeCm: [50, 40, 40], weightKg: 12, phrase: endingIn('cartons?') },
  {
    name: 'Luggage',
    icon: Luggage,
    sizeCm: [70, 45, 30],
    weightKg: 20,
    phrase: endingIn('luggage|suitcases?'),
  },
  {
    name: 'Bicycle',
    icon: Bike,
    sizeCm: [170, 60, 100],
    weightKg: 14,
    ...UPRIGHT,
    phrase: endingIn('bicycles?|bikes?'),
  },
  {
    name: 'Sofa',
    icon: Sofa,
    sizeCm: [200, 90, 85],
    weightKg: 55,
    phrase: endingIn('sofas?|couch(es)?'),
  },
  {
    name: 'Mattress',
    icon: BedDouble,
    sizeCm: [190, 152, 25],
    weightKg: 35,
    phrase: endingIn('mattress(es)?'),
  },
  {
    name: 'Chair',
    icon: Armchair,
    sizeCm: [65, 65, 100],
    weightKg: 15,
    phrase: endingIn('(arm)?chairs?'),
  },
  {
    name: 'TV',
    icon: Tv,
    sizeCm: [135, 18, 85],
    weightKg: 20,
    ...DELICATE,
    phrase: endingIn('tvs?|televisions?'),
  },
  {
    name: 'Fridge',
    icon: Refrigerator,
    sizeCm: [70, 70, 165],
    weightKg: 65,
    ...UPRIGHT,
    phrase: endingIn('fridges?|refrigerators?'),
  },
  {
    name: 'Washing machine',
    icon: WashingMachine,
    sizeCm: [60, 60, 85],
    weightKg: 70,
    ...UPRIGHT,
    phrase: endingIn('washing machines?|dryers?'),
  },
];

export function presetFor(phrase: string): Preset | undefined {
  return PRESETS.find((preset) => preset.phrase.test(phrase.trim()));
}
