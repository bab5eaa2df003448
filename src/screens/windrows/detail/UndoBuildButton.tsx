import {useNavigation} from '@react-navigation/native';
import type {Windrow} from '../../../../domain/windrows';
import {OnlineButton} from '../../../components/ActionButton';
import {useMay} from '../../../context/AccountContext';
import {useConfirm} from '../../../context/ConfirmContext';
import {useAction} from '../../../hooks/useAction';
import {useUndoBuild} from '../../../hooks/windrows';
import {showDone} from '../../../utils/toasts';

export const UndoBuildButton = ({windrow}: {windrow: Windrow}) => {
  const navigation = useNavigation();
  const confirm = useConfirm();
  const undoBuild = useUndoBuild();

  const undo = useAction(async () => {
    const agreed = await confirm({
      title: `Undo the build of ${windrow.name}?`,
      message: `Its material returns to the raw store, and ${windrow.placeName} is empty again.`,
      confirmLabel: 'Undo build',
      destructive: true,
    });
    if (!agreed) {
      return;
    }
    await undoBuild(windrow.id);
    showDone('Build undone');
    if (navigation.isFocused()) {
      navigation.goBack();
    }
  });

  return (
    useMay('undoBuild') && (
      <OnlineButton
        destructive
        type="clear"
        title="Undo build"
        icon="undo"
        {...undo}
      />
    )
  );
};
