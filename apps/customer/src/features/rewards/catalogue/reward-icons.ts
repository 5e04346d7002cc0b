import Gift from 'lucide-react-native/icons/gift';
import ShoppingBag from 'lucide-react-native/icons/shopping-bag';
import Snowflake from 'lucide-react-native/icons/snowflake';
import Umbrella from 'lucide-react-native/icons/umbrella';
import Weight from 'lucide-react-native/icons/weight';
import type { IconComponent } from '../../../ui/index.ts';

const ICONS: Record<string, IconComponent> = {
  'tote-bag': ShoppingBag,
  umbrella: Umbrella,
  'cooler-bag': Snowflake,
  'parcel-scale': Weight,
};

/** The picture of an item of merchandise. The server may offer one that this app does not know. */
export function iconOf(rewardId: string): IconComponent {
  return ICONS[rewardId] ?? Gift;
}
