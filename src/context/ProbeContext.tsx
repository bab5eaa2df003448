import {type PropsWithChildren, useEffect, useState} from 'react';
import {createProbeLink, type ProbeLink} from '../services/probe/probeLink';
import {useDevice} from './DeviceContext';
import {requiredContext} from './requiredContext';

const [ProbeContext, useProbeLink] =
  requiredContext<ProbeLink>('ProbeProvider');

export {useProbeLink};

/** Holds the link above the screens, so that it lasts from one windrow to the next. */
export const ProbeProvider = ({children}: PropsWithChildren) => {
  const {probe} = useDevice();
  const [link] = useState(() => createProbeLink(probe));
  useEffect(() => link.release, [link]);
  return <ProbeContext value={link}>{children}</ProbeContext>;
};
