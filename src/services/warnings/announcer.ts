import type {Instant} from '../../../domain/fields';
import type {Warning} from '../../../domain/overheating';
import type {Notifier} from '../../types/device';
import {readStored, writeStored} from '../storage';
import {noticesFor} from './notices';

/** The warnings that a user has been told of: the newest by id, and all up to a time. */
type Announced = {ids: string[]; upTo: Instant};

const nothingAnnounced: Announced = {ids: [], upTo: ''};

// Less than a page, so that `upTo` also covers the pages that were never fetched.
const maxIds = 50;

const isNews = ({id, createdAt}: Warning, {ids, upTo}: Announced) =>
  createdAt > upTo && !ids.includes(id);

const afterAnnouncing = (open: Warning[], {upTo}: Announced): Announced => ({
  ids: open.slice(0, maxIds).map(warning => warning.id),
  upTo: open[maxIds]?.createdAt ?? upTo,
});

/** Gives a function that takes the open warnings, newest first, and notifies one user of each just once. */
export const createAnnouncer = (notifier: Notifier, owner: string) => {
  const key = `announcedWarnings/${owner}`;
  let announced = nothingAnnounced;
  let prepared: Promise<unknown> | undefined;

  const restore = async () => {
    announced = (await readStored<Announced>(key)) ?? nothingAnnounced;
  };

  // No failure here stops another step: a warning told twice is better than one never told.
  return async (open: Warning[]) => {
    prepared ??= Promise.allSettled([restore(), notifier.askPermission()]);
    await prepared;
    const news = open.filter(warning => isNews(warning, announced));
    if (news.length > 0) {
      announced = afterAnnouncing(open, announced);
      await Promise.allSettled([
        writeStored(key, announced),
        ...noticesFor(news).map(notice => notifier.show(notice)),
      ]);
    }
  };
};
