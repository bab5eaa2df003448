import {useNavigation} from '@react-navigation/native';
import {useQueryClient} from '@tanstack/react-query';
import {useEffect, useRef, useState} from 'react';
import type {Warning} from '../../domain/overheating';
import {useDevice} from '../context/DeviceContext';
import {outdate} from '../services/cache/queryClient';
import {createAnnouncer} from '../services/warnings/announcer';
import {useOwner} from './useOwner';
import {useWarnings} from './warnings';

const pollEveryMs = 20_000;

/** A warning that comes or goes on another phone changes a badge on this one. */
const useBadgesInStepWith = (warnings: Warning[] = []) => {
  const client = useQueryClient();
  const ids = warnings.map(warning => warning.id).join();
  const lastIds = useRef(ids);
  useEffect(() => {
    if (ids !== lastIds.current) {
      lastIds.current = ids;
      outdate(client, ['overview', 'windrow', 'log']);
    }
  }, [client, ids]);
};

/** Polls while the app is in front, and notifies of each new warning. A tap on a notice opens its windrow. */
export const useWarningNotices = () => {
  const navigation = useNavigation();
  const {notifier} = useDevice();
  const owner = useOwner();
  const [announce] = useState(() => createAnnouncer(notifier, owner));
  const warnings = useWarnings({refetchInterval: pollEveryMs}).data;

  useBadgesInStepWith(warnings);

  useEffect(() => {
    if (warnings) {
      void announce(warnings);
    }
  }, [announce, warnings]);

  useEffect(
    () =>
      notifier.onOpen(windrowId =>
        navigation.navigate('WindrowDetail', {windrowId}),
      ),
    [notifier, navigation],
  );
};
