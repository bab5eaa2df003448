import {
  type Contact,
  type ContactKind,
  permissionToAdd,
} from '../../../domain/contacts';
import {useMay} from '../../context/AccountContext';
import {useContacts} from '../../hooks/contacts';
import {PickList} from './PickList';

type Props = {
  kind: ContactKind;
  onPick?: (contact: Contact) => void;
  onAdd: (searchedName: string) => void;
};

const rowOf = ({name, addressText, contactText}: Contact) => ({
  title: name,
  detail: [addressText, contactText]
    .filter(Boolean)
    .map(text => text.replaceAll('\n', ', '))
    .join('\n'),
});

export const ContactList = ({kind, onPick, onAdd}: Props) => {
  const mayAdd = useMay(permissionToAdd[kind]);
  return (
    <PickList
      query={useContacts(kind)}
      rowOf={rowOf}
      empty={{
        icon: 'business',
        title: `No ${kind}s yet`,
        hint: mayAdd
          ? `Tap New ${kind} to add the first.`
          : 'A quality officer or an admin can add one.',
      }}
      onPick={onPick}
      add={mayAdd ? {label: `New ${kind}`, onPress: onAdd} : undefined}
    />
  );
};
