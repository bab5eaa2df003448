import * as z from 'zod';
import {
  changeOf,
  type Instant,
  linesField,
  maxLength,
  numberField,
  textField,
} from './fields';
import {type HygieneProfile, hygieneProfileSchema} from './hygieneProfiles';

export type Site = {
  id: string;
  name: string;
  addressText: string;
  /** An IANA name, such as Europe/Berlin. */
  timeZone: string;
  overheatC: number;
  hygieneProfile: HygieneProfile;
  createdAt: Instant;
};

export const defaultOverheatC = 75;

/** Whether a time zone exists is for the server to say: it does the zone arithmetic. */
export const siteSettingsSchema = z.object({
  name: textField(maxLength.name, 'Enter the site’s name'),
  addressText: linesField(maxLength.address),
  timeZone: textField(
    maxLength.label,
    'Enter a time zone, such as Europe/Berlin',
  ),
  overheatC: numberField({min: 30, max: 100, decimals: 2, unit: '°C'}),
  hygieneProfile: hygieneProfileSchema,
});

const {name, addressText, timeZone, overheatC} = siteSettingsSchema.shape;

export const newSiteSchema = z.object({
  name,
  addressText: addressText.default(''),
  timeZone,
  overheatC: overheatC.default(defaultOverheatC),
});

export const siteChangeSchema = changeOf(siteSettingsSchema.shape);

export type NewSite = z.output<typeof newSiteSchema>;
export type SiteChange = z.output<typeof siteChangeSchema>;
