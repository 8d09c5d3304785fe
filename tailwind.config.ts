import type { Config } from 'tailwindcss';

import { colors } from './src/constants/theme';

export default {
  content: ['./src/**/*.tsx'],
  darkMode: 'class',
  presets: [require('nativewind/preset')],
  theme: { colors, extend: { borderRadius: { button: '14px', sheet: '20px', hero: '28px' } } },
} satisfies Config;
