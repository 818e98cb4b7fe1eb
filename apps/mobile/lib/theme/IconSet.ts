import createIconSet from '@expo/vector-icons/createIconSet';

import glyphMap from '@/assets/icons.json';
import iconFont from '@/assets/icons.ttf';

/** The subset of Material Design Icons that `npm run assets:icons` generates. */
export const IconSet = createIconSet(glyphMap, 'PitSplitIcons', iconFont);
