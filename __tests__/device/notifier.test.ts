import {launch} from './mocks/notifyingPhone';

const notice = {id: 'set-1', title: 'Hot', body: '78 °C', windrowId: 'w-1'};
const shownEarlier = {id: 'set-1', data: {windrowId: 'w-1'}};

const listenTo = ({notifier}) => {
  const opened = [];
  notifier.onOpen(windrowId => opened.push(windrowId));
  return opened;
};

describe('showing', () => {
  test.each([
    ['refused', 0, false],
    ['given', 1, true],
    ['provisional', 2, true],
  ])('reports permission that is %s', async (_, status, isAllowed) => {
    const {notifier, native} = await launch('ios');
    native.getNotificationSettings.mockResolvedValue({
      authorizationStatus: status,
    });

    expect(await notifier.isAllowed()).toBe(isAllowed);
  });

  test('checks permission without a prompt', async () => {
    const {notifier, native} = await launch('android');

    await notifier.isAllowed();

    expect(native.requestPermission).not.toHaveBeenCalled();
  });

  test('prompts when it asks for permission', async () => {
    const {notifier, native} = await launch('android');

    await notifier.askPermission();

    expect(native.requestPermission).toHaveBeenCalled();
  });

  test('uses a high-importance channel on Android', async () => {
    const phone = await launch('android');

    await phone.notifier.show(notice);

    const id = phone.lastShown().android.channelId;
    expect(phone.native.createChannel).toHaveBeenCalledWith(
      expect.objectContaining({id, importance: 4}),
    );
  });

  test('lets a tap bring up the app on Android', async () => {
    const phone = await launch('android');

    await phone.notifier.show(notice);

    const {pressAction} = phone.lastShown().android;
    expect(pressAction.launchActivity).toBe('default');
  });

  test.each([
    ['android', '&lt;b>Bay 1 &amp; 2'],
    ['ios', '<b>Bay 1 & 2'],
  ])("keeps a user's text as text on %s", async (os, sent) => {
    const phone = await launch(os);
    const typed = '<b>Bay 1 & 2';

    await phone.notifier.show({...notice, title: typed, body: typed});

    expect(phone.lastShown()).toMatchObject({title: sent, body: sent});
  });

  test('takes down the notices that are showing', async () => {
    const {notifier, native} = await launch('ios');

    await notifier.clear();

    expect(native.cancelDisplayedNotifications).toHaveBeenCalled();
  });
});

describe('taps', () => {
  test('opens the windrow of a tapped notice', async () => {
    const phone = await launch('ios');
    const opened = listenTo(phone);
    await phone.notifier.show(notice);

    phone.tap(phone.lastShown());

    expect(opened).toEqual(['w-1']);
  });

  test('reports a tap made while the app is in the background', async () => {
    const phone = await launch('android');
    const opened = listenTo(phone);

    await phone.tapInBackground(shownEarlier);

    expect(opened).toEqual(['w-1']);
  });

  test('holds the launching tap for the first listener only', async () => {
    const phone = await launch('android', {byTapOn: shownEarlier});

    expect([listenTo(phone), listenTo(phone)]).toEqual([['w-1'], []]);
  });

  test('reports the launching tap once when it also comes as an event', async () => {
    const phone = await launch('ios', {byTapOn: shownEarlier});
    const opened = listenTo(phone);

    phone.tap(shownEarlier);

    expect(opened).toEqual(['w-1']);
  });

  test('reports a new tap on a notice that was shown again', async () => {
    const phone = await launch('ios', {byTapOn: shownEarlier});
    const opened = listenTo(phone);
    await phone.notifier.show(notice);

    phone.tap(phone.lastShown());

    expect(opened).toEqual(['w-1', 'w-1']);
  });

  test('opens nothing when a notice is swiped away', async () => {
    const phone = await launch('android');
    const opened = listenTo(phone);

    phone.swipeAway(shownEarlier);

    expect(opened).toEqual([]);
  });

  test('forgets a waiting tap when the notices are cleared', async () => {
    const phone = await launch('ios', {byTapOn: shownEarlier});

    await phone.notifier.clear();

    expect(listenTo(phone)).toEqual([]);
  });

  test('stops reporting to a listener that has left', async () => {
    const phone = await launch('ios');
    const listener = jest.fn();
    const leave = phone.notifier.onOpen(listener);

    leave();
    phone.tap(shownEarlier);

    expect(listener).not.toHaveBeenCalled();
  });
});
