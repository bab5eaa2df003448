import {screen, waitFor} from '@testing-library/react-native';
import {
  aColleague,
  aDeclaredBatch,
  aReadingSet,
  aTemperature,
  aTurn,
  aWatering,
} from '../../server/__tests__/support/builders';
import {times} from '../../server/__tests__/support/caller';
import {daysAgo} from '../../server/__tests__/support/requests';
import {tap, type, untilGone} from '../support/hands';
import {server} from '../support/server';
import {
  aYard,
  openDetail,
  pullToRefresh,
  textsLike,
  unsentTemperature,
} from './yard';

const kinds = /^(Reading|Turn|Water)$/;

const strikeOut = async reason => {
  await tap('Strike out');
  await type('Reason', reason);
  await tap('Strike out');
};

it('names who did what', async () => {
  const {admin, windrow} = await aYard();
  await aWatering(await aColleague(server, admin, 'operator'), windrow);
  await openDetail(admin);
  expect(await screen.findByText('500 L')).toBeVisible();
  expect(screen.getByText(/^Today, .* · Test operator$/)).toBeVisible();
});

it('puts a pending entry in its place by time', async () => {
  const {admin, windrow} = await aYard();
  await aTurn(admin, windrow, {at: daysAgo(1)});
  await aWatering(admin, windrow, {at: daysAgo(3)});
  await openDetail(admin, [
    unsentTemperature(windrow, 60, {takenAt: daysAgo(2)}),
  ]);
  await screen.findByText('Turn');
  expect(textsLike(kinds)).toEqual(['Turn', 'Reading', 'Water']);
});

it('shows an entry once, as sent, while both the outbox and the server have it', async () => {
  const {admin, windrow} = await aYard();
  const unsent = unsentTemperature(windrow, 60);
  await aReadingSet(admin, windrow, unsent.content);
  await openDetail(admin, [unsent]);
  await untilGone('Pending');
  expect(textsLike(kinds)).toEqual(['Reading']);
});

it('leads from a failed entry to the outbox', async () => {
  const {admin, windrow} = await aYard();
  await openDetail(admin, [
    unsentTemperature(windrow, 60, {failure: 'Check the clock'}),
  ]);
  expect(textsLike(/^(Failed|Check the clock)$/)).toEqual([
    'Failed',
    'Check the clock',
  ]);
  await tap('Open outbox');
  expect(await screen.findByText('Discard')).toBeVisible();
});

describe('a long log', () => {
  const openLongLog = async () => {
    const {admin, windrow} = await aYard();
    await Promise.all(times(105, () => aTurn(admin, windrow)));
    return openDetail(admin);
  };

  it('is drawn only in part', async () => {
    await openLongLog();
    expect((await screen.findAllByText('Turn')).length).toBeLessThan(20);
  });

  it('is fetched a page at a time', async () => {
    const {network} = await openLongLog();
    await tap('Show more');
    await waitFor(() =>
      expect(network.requests).toContainEqual(
        expect.stringMatching(/log\?cursor=/),
      ),
    );
    await untilGone('Show more');
  });
});

describe('striking out', () => {
  it('keeps the entry in sight, with who and why', async () => {
    const {admin, windrow} = await aYard();
    await aWatering(admin, windrow);
    await openDetail(admin);
    await strikeOut('Wrong windrow');
    expect(
      await screen.findByText(/^Struck out by Test admin .*: Wrong windrow$/),
    ).toBeVisible();
    expect(screen.getByText('500 L')).toHaveStyle({
      textDecorationLine: 'line-through',
    });
  });

  it('ends the overheating that the entry showed', async () => {
    const {admin, windrow} = await aYard();
    await aTemperature(admin, windrow, 87);
    await openDetail(admin);
    await strikeOut('Mistyped');
    await screen.findByText(/^Struck out by/);
    await untilGone(/^Overheating/);
  });

  it('needs a reason', async () => {
    const {admin, windrow} = await aYard();
    await aTurn(admin, windrow);
    await openDetail(admin);
    await strikeOut(' ');
    expect(await screen.findByText('Give a reason')).toBeVisible();
  });

  it.each([
    ['an operator for their own entry only', 'operator', 1],
    ['a quality officer for anyone’s', 'quality', 2],
  ])('is offered to %s', async (_name, role, count) => {
    const {admin, windrow} = await aYard();
    const colleague = await aColleague(server, admin, role);
    await aTurn(admin, windrow);
    await aTurn(colleague, windrow);
    await openDetail(colleague);
    expect(await screen.findAllByText('Strike out')).toHaveLength(count);
  });

  it('is no longer offered once the batch is declared', async () => {
    const {admin, windrow} = await aYard();
    await aTurn(admin, windrow);
    await openDetail(admin);
    await screen.findByText('Strike out');
    await aDeclaredBatch(admin, {windrow});
    pullToRefresh();
    await untilGone('Strike out');
  });
});
