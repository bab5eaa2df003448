import {useDevice} from '../context/DeviceContext';
import type {ShelvedFile} from '../types/device';
import {messageOf} from '../utils/messageOf';
import {useAction} from './useAction';

/** Runs before a file leaves the app, and rejects if it must not. */
type HandoverCheck = () => Promise<void>;

const useHandover = (
  verb: string,
  handOver: () => Promise<void> | undefined,
  check?: HandoverCheck,
) =>
  useAction(async () => {
    try {
      await check?.();
      await handOver();
    } catch (error) {
      throw new Error(`Could not ${verb}: ${messageOf(error)}`);
    }
  });

/** The props of a Share button, which is disabled until the files are there. */
export const useShareAction = (
  files: ShelvedFile[] | undefined,
  check?: HandoverCheck,
) => {
  const {sharing} = useDevice();
  const action = useHandover(
    'share',
    () => files && sharing.share(files),
    check,
  );
  const title = files?.length === 2 ? 'Share both' : 'Share';
  return {...action, title, icon: 'share', disabled: !files} as const;
};

/** The props of a Print button, which is disabled until the file is there. */
export const usePrintAction = (
  file: ShelvedFile | undefined,
  check?: HandoverCheck,
) => {
  const {sharing} = useDevice();
  const action = useHandover('print', () => file && sharing.print(file), check);
  return {...action, title: 'Print', icon: 'print', disabled: !file} as const;
};
