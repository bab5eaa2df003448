import {useAction} from '../../hooks/useAction';
import {type ActionButtonProps, OnlineButton} from '../ActionButton';
import {Section} from '../Section';
import {Detail} from '../Type';

type Props = Pick<
  ActionButtonProps,
  'title' | 'icon' | 'destructive' | 'disabled'
> & {
  /** What the action does, or why it cannot be taken. */
  note: string;
  action: () => Promise<unknown>;
};

/** A card under a form, for something else that can be done with its record. */
export const SideAction = ({note, action, ...button}: Props) => (
  <Section>
    <Detail>{note}</Detail>
    <OnlineButton type="outline" {...button} {...useAction(action)} />
  </Section>
);
