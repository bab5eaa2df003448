import type {ConnectionListener, ProbeSource, Stop} from './probeSource';

const pauseMs = 500;
const lookOutMs = 10_000;

/** Like `source.connect`, but tries again after every loss until stopped. */
export const keepConnected = (
  source: ProbeSource,
  deviceId: string,
  listener: ConnectionListener,
): Stop => {
  let stopStep: Stop;

  const moveTo = (step: () => Stop) => {
    stopStep();
    stopStep = step();
  };

  const connect = (): Stop =>
    source.connect(deviceId, {
      ...listener,
      onEnd: reason => {
        if (reason === 'lost') {
          moveTo(pause);
        }
        listener.onEnd(reason);
      },
    });

  const pause = (): Stop => {
    const timer = setTimeout(() => moveTo(lookOut), pauseMs);
    return () => clearTimeout(timer);
  };

  // A phone that has restarted may not reach a device until a scan has seen it.
  // The timer covers a phone that cannot scan, which may still connect.
  const lookOut = (): Stop => {
    const timer = setTimeout(() => moveTo(connect), lookOutMs);
    const stopScan = source.scan({
      onFound: ({id}) => {
        if (id === deviceId) {
          moveTo(connect);
        }
      },
      onObstacle: () => {},
    });
    return () => {
      clearTimeout(timer);
      stopScan();
    };
  };

  stopStep = connect();
  return () => stopStep();
};
