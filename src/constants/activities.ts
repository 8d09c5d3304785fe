import type { LucideIcon } from 'lucide-react-native';
import CableCar from 'lucide-react-native/icons/cable-car';
import Compass from 'lucide-react-native/icons/compass';
import Fish from 'lucide-react-native/icons/fish';
import Footprints from 'lucide-react-native/icons/footprints';
import Heart from 'lucide-react-native/icons/heart';
import Kayak from 'lucide-react-native/icons/kayak';
import Mountain from 'lucide-react-native/icons/mountain';
import Snowflake from 'lucide-react-native/icons/snowflake';
import SportShoe from 'lucide-react-native/icons/sport-shoe';
import WavesHorizontal from 'lucide-react-native/icons/waves-horizontal';

import type { Activity } from '@/types/api';

export const ACTIVITY_DETAILS: Record<Activity, { label: string; icon: LucideIcon }> = {
  hiking: { label: 'Hiking', icon: Footprints },
  trail_running: { label: 'Trail running', icon: SportShoe },
  climbing: { label: 'Climbing', icon: Mountain },
  surfing: { label: 'Surfing', icon: WavesHorizontal },
  kayaking: { label: 'Kayaking', icon: Kayak },
  fishing: { label: 'Fishing', icon: Fish },
  snowboarding: { label: 'Snowboarding', icon: Snowflake },
  skiing: { label: 'Skiing', icon: CableCar },
  date: { label: 'Date', icon: Heart },
  other: { label: 'Other', icon: Compass },
};

export const ACTIVITIES = Object.keys(ACTIVITY_DETAILS) as Activity[];
