import {type PropsWithChildren, useCallback, useEffect, useState} from 'react';
import {createProbeLink, type ProbeLink} from '../services/probe/probeLink';
import type {Stop} from '../services/probe/probeSource';
import {showProblem} from '../utils/toasts';
import {useDevice} from './DeviceContext';
import {requiredContext} from './requiredContext';

const [ProbeContext, useProbeLink] =
  requiredContext<ProbeLink>('ProbeProvider');

/** Gives a function that starts the link and holds it open until stopped. */
const [HoldContext, useHoldProbe] =
  requiredContext<() => Stop>('ProbeProvider');

export {useHoldProbe, useProbeLink};

/** Outlasts the walk to the next windrow. Left alone, the link would look for a lost probe all day. */
export const releaseAfterMs = 5 * 60_000;

/** Holds the link above the screens, so that it lasts from one windrow to the next. */
export const ProbeProvider = ({children}: PropsWithChildren) => {
  const {probe} = useDevice();
  const [link] = useState(() => createProbeLink(probe));
  const [holds, setHolds] = useState(0);

  const hold = useCallback(() => {
    setHolds(count => count + 1);
    link.start().catch(showProblem);
    return () => {
      link.cancelSearch();
      setHolds(count => count - 1);
    };
  }, [link]);

  useEffect(() => {
    if (holds === 0) {
      const timer = setTimeout(link.release, releaseAfterMs);
      return () => clearTimeout(timer);
    }
  }, [link, holds]);

  useEffect(() => link.release, [link]);

  return (
    <ProbeContext value={link}>
      <HoldContext value={hold}>{children}</HoldContext>
    </ProbeContext>
  );
};
