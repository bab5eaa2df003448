import {screen, waitFor} from '@testing-library/react-native';
import {subDays} from 'date-fns/subDays';
import {Dimensions} from 'react-native';
import {
  aColleague,
  anAdmin,
  anAdminWithoutSite,
  aReadingSet,
  aTemperature,
} from '../../server/__tests__/support/builders';
import {daysAgo, reading} from '../../server/__tests__/support/requests';
import {lightPalette} from '../../src/theme/palettes';
import {dayOnPhone} from '../../src/utils/phoneTime';
import {tap, type} from '../support/hands';
import {openApp} from '../support/phone';
import {server} from '../support/server';
import {
  aWindrowOn,
  aYard,
  findCard,
  openWithUnsent,
  pullToRefresh,
  textsLike,
  unsentTemperature,
} from './yard';

const addPlace = async name => {
  await tap('Add place');
  await type('Name', name);
  await tap('Save');
  await screen.findByText(name);
};

const bandOf = async placeName =>
  (await findCard(placeName))
    .findByProps({role: 'meter'})
    .findAllByType('View')
    .at(-1);

describe('places', () => {
  it('shows three empty cards, in the order entered, after Site setup', async () => {
    await openApp(await anAdminWithoutSite(server));
    await type('Site name', 'North yard');
    await tap('Create site');
    await addPlace('Bay West');
    await addPlace('Bay East');
    await addPlace('Bay North');
    await tap('Done');
    await waitFor(() =>
      expect(screen.getAllByText('Build windrow')).toHaveLength(3),
    );
    expect(textsLike(/^Bay /)).toEqual(['Bay West', 'Bay East', 'Bay North']);
  });

  it('tells an admin to add the first one', async () => {
    await openApp(await anAdmin(server));
    expect(
      await screen.findByText('No windrow places yet – add one'),
    ).toBeVisible();
  });

  it('tells an operator to ask the admin for them', async () => {
    await openApp(await aColleague(server, await anAdmin(server), 'operator'));
    expect(
      await screen.findByText('Ask your admin to set up places'),
    ).toBeVisible();
  });
});

describe('a card', () => {
  it('names the windrow, its age, stage and volume', async () => {
    const builtAt = dayOnPhone(subDays(new Date(), 12));
    const {admin, windrow} = await aYard({builtAt, volumeM3: 120});
    await openApp(admin);
    expect(await findCard('Row 1')).toHaveTextContent(
      new RegExp(`${windrow.name}12 days.*Intensive120.0 m³`),
    );
  });

  it('has a band in its stage’s colour, as wide as its share of the largest volume', async () => {
    const {admin} = await aYard({volumeM3: 30});
    await aWindrowOn(admin, 'Row 2', {volumeM3: 120});
    await openApp(admin);
    expect(await bandOf('Row 1')).toHaveStyle({
      width: '25%',
      backgroundColor: lightPalette.intensive,
    });
  });

  it('shows the hottest position of the latest set', async () => {
    const {admin, windrow} = await aYard();
    await aTemperature(admin, windrow, 70, daysAgo(1));
    await aReadingSet(admin, windrow, {
      readings: [
        reading({position: 'bottom', tempC: 55}),
        reading({position: 'top', tempC: 61}),
      ],
    });
    await openApp(admin);
    expect(await findCard('Row 1')).toHaveTextContent(
      /61.0 °C.*Measured today/,
    );
  });

  it('has the red badge above the threshold, and not at it', async () => {
    const {admin, windrow} = await aYard();
    await aTemperature(admin, windrow, 75.1);
    await aTemperature(admin, await aWindrowOn(admin, 'Row 2'), 75);
    await openApp(admin);
    expect(await findCard('Row 1')).toHaveTextContent(/Overheating/);
    expect(await findCard('Row 2')).not.toHaveTextContent(/Overheating/);
  });

  it('has the badge for a pending reading', async () => {
    const {admin, windrow} = await aYard();
    await openWithUnsent(admin, [unsentTemperature(windrow, 78)]);
    expect(await screen.findByText('Overheating')).toBeVisible();
  });

  it('marks a windrow that has met the hygiene profile', async () => {
    const {admin, windrow} = await aYard();
    await Promise.all(
      [1, 2, 3, 4].map(days => aTemperature(admin, windrow, 71, daysAgo(days))),
    );
    await openApp(admin);
    expect(await findCard('Row 1')).toHaveTextContent(/Hygiene met/);
  });

  it('is not drawn again when another windrow changes', async () => {
    const {admin, windrow} = await aYard();
    await aWindrowOn(admin, 'Row 2');
    await openApp(admin);
    const drawnWith = (await screen.findByText('Row 2')).props;
    await aTemperature(admin, windrow, 61);
    pullToRefresh();
    await screen.findByText('61.0 °C');
    expect(screen.getByText('Row 2').props).toBe(drawnWith);
  });
});

describe('the grid', () => {
  const usualWindow = Dimensions.get('window');
  afterAll(() => Dimensions.set({window: usualWindow}));

  it.each([
    ['two columns on a small phone', {width: 320, fontScale: 1}, 145],
    ['five columns on a tablet', {width: 1010, fontScale: 1}, 190],
    ['one column for very large text', {width: 390, fontScale: 2}, 370],
  ])('has %s', async (_name, size, cardWidth) => {
    Dimensions.set({window: {...usualWindow, ...size}});
    await openApp((await aYard()).admin);
    expect(await findCard('Row 1')).toHaveStyle({width: cardWidth});
  });
});

describe('the header', () => {
  it('offers to start the round while the last reading is from an earlier day', async () => {
    const {admin, windrow} = await aYard();
    await aTemperature(admin, windrow, 60, daysAgo(2));
    await openApp(admin);
    expect(await screen.findByText('0 of 1 measured today')).toBeVisible();
    expect(screen.getByText('Start round')).toBeVisible();
  });

  it('offers to resume the round once some are measured', async () => {
    const {admin, windrow} = await aYard();
    await aWindrowOn(admin, 'Row 2');
    await openWithUnsent(admin, [unsentTemperature(windrow, 60)]);
    expect(await screen.findByText('1 of 2 measured today')).toBeVisible();
    expect(screen.getByText('Resume round')).toBeVisible();
  });

  it('leads to the warnings when there are any', async () => {
    const {admin, windrow} = await aYard();
    await aTemperature(admin, windrow, 78);
    await openApp(admin);
    await tap('1 open warning');
    expect(await screen.findByText('Acknowledge')).toBeVisible();
  });
});
