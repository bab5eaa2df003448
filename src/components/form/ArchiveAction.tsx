import {useNavigation} from '@react-navigation/native';
import {showDone} from '../../utils/toasts';
import {SideAction} from './SideAction';

type Props = {
  record: {id: string; name: string; archived: boolean};
  change: (id: string, change: {archived: boolean}) => Promise<unknown>;
  /** Where the record shows while it is in use, such as "the overview". */
  shownOn: string;
  /** Why it cannot be archived now. */
  obstacle?: string;
};

/** Archives or restores the record that a form edits, and goes back. */
export const ArchiveAction = ({record, change, shownOn, obstacle}: Props) => {
  const navigation = useNavigation();

  const setArchived = async (archived: boolean) => {
    await change(record.id, {archived});
    showDone(`${record.name} ${archived ? 'archived' : 'restored'}`);
    if (navigation.isFocused()) {
      navigation.goBack();
    }
  };

  return record.archived ? (
    <SideAction
      title="Restore"
      icon="unarchive"
      note={`Archived. Restoring puts it back on ${shownOn}.`}
      action={() => setArchived(false)}
    />
  ) : (
    <SideAction
      title="Archive"
      icon="archive"
      note={
        obstacle ??
        `Archiving takes it off ${shownOn}. Its records stay, and you can restore it.`
      }
      disabled={obstacle !== undefined}
      action={() => setArchived(true)}
    />
  );
};
