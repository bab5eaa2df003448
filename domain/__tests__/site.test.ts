import {contactChangeSchema} from '../contacts';
import {hygieneProfileSchema} from '../hygieneProfiles';
import {newSiteSchema, siteChangeSchema} from '../site';
import {problemsOf} from './builders';

const site = {name: 'North yard', timeZone: 'Europe/Berlin'};
const ownProfile = {kind: 'own', tempC: '57,5', days: '10', turns: '2'};

it('gives a new site a threshold of 75 °C', () => {
  expect(newSiteSchema.parse(site).overheatC).toBe(75);
});

it('asks for a threshold that was cleared', () => {
  expect(problemsOf(newSiteSchema, {...site, overheatC: ''})).toEqual({
    overheatC: 'Enter a value',
  });
});

it.each([
  ['site', siteChangeSchema],
  ['contact', contactChangeSchema],
])('resets nothing else when a %s is renamed', (_what, schema) => {
  expect(schema.parse({name: 'South yard'})).toEqual({name: 'South yard'});
});

it('reads the site’s own hygiene profile as typed', () => {
  expect(hygieneProfileSchema.parse(ownProfile)).toEqual({
    kind: 'own',
    tempC: 57.5,
    days: 10,
    turns: 2,
  });
});

it('refuses a hygiene profile of no days', () => {
  expect(problemsOf(hygieneProfileSchema, {...ownProfile, days: 0})).toEqual({
    days: 'Must be between 1 and 90 days',
  });
});
