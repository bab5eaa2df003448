import type {GlyphName} from '../../../components/Glyph';
import type {ProbeState} from '../../../services/probe/probeLink';
import type {Tone} from '../../../theme/palettes';

type Wording = {
  title: string;
  /** Without one, the probe's name stands here. */
  hint?: string;
  icon: GlyphName;
  tone: Tone;
  /** The way out: to the phone's prompt or settings, or to a search. */
  enableLabel?: string;
  searchLabel?: 'Find' | 'Change';
};

const busy = {icon: 'bluetooth-searching', tone: 'info'} as const;
const blocked = {icon: 'bluetooth-disabled', tone: 'caution'} as const;

export const probeWording: Record<ProbeState['status'], Wording> = {
  idle: {...busy, title: 'Checking Bluetooth…'},
  denied: {
    ...blocked,
    title: 'Bluetooth is not allowed',
    hint: 'Allow it, or type the values',
    enableLabel: 'Allow',
  },
  deniedForGood: {
    ...blocked,
    title: 'Bluetooth is blocked',
    hint: 'Allow it, or type the values',
    enableLabel: 'Settings',
  },
  off: {
    ...blocked,
    title: 'Bluetooth is off',
    hint: 'Turn it on, or type the values',
    enableLabel: 'Turn on',
  },
  locationOff: {
    ...blocked,
    icon: 'location-off',
    title: 'Location is off',
    hint: 'This phone needs it to find a probe',
    enableLabel: 'Turn on',
  },
  unsupported: {
    ...blocked,
    title: 'This phone has no Bluetooth LE',
    hint: 'Type the values',
  },
  noProbe: {
    icon: 'bluetooth',
    tone: 'info',
    title: 'No probe yet',
    hint: 'Find yours, or type the values',
    searchLabel: 'Find',
  },
  searching: {...busy, title: 'Searching…'},
  connecting: {...busy, title: 'Connecting…', searchLabel: 'Change'},
  connected: {
    icon: 'bluetooth-connected',
    tone: 'success',
    title: 'Probe connected',
    searchLabel: 'Change',
  },
  lost: {
    ...blocked,
    title: 'Probe lost, trying again…',
    hint: 'Switch it on and keep it near',
    searchLabel: 'Change',
  },
  notAProbe: {
    ...blocked,
    title: 'That device is not a probe',
    hint: 'Pick another, or type the values',
    searchLabel: 'Change',
  },
};
