import * as z from 'zod';
import {numberField} from './fields';

/** A temperature held for a number of days, with turns within them. */
export type HygieneStep = {tempC: number; days: number; turns: number};

export const hygieneProfileKinds = ['eu', 'bioAbfV', 'own'] as const;

export const hygieneProfileSchema = z.discriminatedUnion(
  'kind',
  [
    z.object({kind: z.enum(['eu', 'bioAbfV'])}),
    z.object({
      kind: z.literal('own'),
      tempC: numberField({min: 40, max: 90, decimals: 2, unit: '°C'}),
      days: numberField({min: 1, max: 90, decimals: 0, unit: 'days'}),
      turns: numberField({min: 0, max: 30, decimals: 0, unit: 'turns'}),
    }),
  ],
  'Pick a hygiene profile',
);

export type HygieneProfile = z.output<typeof hygieneProfileSchema>;

export const hygieneProfileLabels: Record<HygieneProfile['kind'], string> = {
  eu: 'Regulation (EU) 2019/1009, Annex II, CMC 3',
  bioAbfV: 'German BioAbfV, Anhang 2, no. 2.2.2.1',
  own: 'The site’s own profile',
};

const legalSteps = {
  eu: [
    {tempC: 70, days: 3, turns: 0},
    {tempC: 65, days: 5, turns: 0},
    {tempC: 60, days: 7, turns: 0},
    {tempC: 55, days: 14, turns: 0},
  ],
  bioAbfV: [
    {tempC: 65, days: 3, turns: 0},
    {tempC: 60, days: 6, turns: 0},
    {tempC: 55, days: 14, turns: 0},
  ],
};

/** Meeting any one of the steps meets the profile. */
export const stepsOf = (profile: HygieneProfile): HygieneStep[] =>
  profile.kind === 'own'
    ? [{tempC: profile.tempC, days: profile.days, turns: profile.turns}]
    : legalSteps[profile.kind];
