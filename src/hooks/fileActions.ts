import {useDevice} from '../context/DeviceContext';
import type {ShelvedFile} from '../types/device';
import {messageOf} from '../utils/messageOf';
import {useAction} from './useAction';

const failedTo = (verb: string) => (error: unknown) => {
  throw new Error(`Could not ${verb}: ${messageOf(error)}`);
};

/** The props of a Share button, which is disabled until the files are there. */
export const useShareAction = (files: ShelvedFile[] | undefined) => {
  const {sharing} = useDevice();
  const action = useAction(
    async () => files && sharing.share(files).catch(failedTo('share')),
  );
  const title = files?.length === 2 ? 'Share both' : 'Share';
  return {...action, title, icon: 'share', disabled: !files} as const;
};

/** The props of a Print button, which is disabled until the file is there. */
export const usePrintAction = (file: ShelvedFile | undefined) => {
  const {sharing} = useDevice();
  const action = useAction(
    async () => file && sharing.print(file).catch(failedTo('print')),
  );
  return {...action, title: 'Print', icon: 'print', disabled: !file} as const;
};
