import {useNavigation} from '@react-navigation/native';
import type {Warning} from '../../../domain/overheating';
import {ActionButton, OnlineButton} from '../../components/ActionButton';
import {Banner} from '../../components/Banner';
import {ItemRow} from '../../components/list/Item';
import {QueryList} from '../../components/list/QueryList';
import {Section} from '../../components/Section';
import {Tag} from '../../components/Tag';
import {useSite} from '../../context/AccountContext';
import {useAction} from '../../hooks/useAction';
import {useNoticePermission} from '../../hooks/useNoticePermission';
import {useAcknowledge, useWarnings} from '../../hooks/warnings';
import {breachLabel, heatLabel} from '../../services/warnings/notices';
import {momentLabel} from '../../utils/phoneTime';
import {showDone} from '../../utils/toasts';

const WarningCard = ({warning}: {warning: Warning}) => {
  const {id, windrowId, placeName, windrowName, takenAt} = warning;
  const navigation = useNavigation();
  const acknowledge = useAcknowledge();
  const acknowledging = useAction(async () => {
    await acknowledge(id);
    showDone('Warning acknowledged');
  });
  return (
    <Section>
      <ItemRow
        title={placeName}
        detail={`${windrowName} · ${momentLabel(takenAt)}`}
        figure={heatLabel(warning)}
        onPress={() => navigation.navigate('WindrowDetail', {windrowId})}>
        <Tag
          tone="alarm"
          icon="local-fire-department"
          text={breachLabel(warning)}
        />
      </ItemRow>
      <OnlineButton
        type="outline"
        title="Acknowledge"
        icon="done"
        {...acknowledging}
      />
    </Section>
  );
};

const NoticesOff = ({openSettings}: {openSettings: () => void}) => (
  <Banner
    tone="caution"
    icon="notifications-off"
    text="Notifications are off, so this phone will not alert you to a new warning.">
    <ActionButton title="Open settings" onPress={openSettings} />
  </Banner>
);

export const WarningsScreen = () => {
  const {overheatC} = useSite();
  const {isAllowed, openSettings} = useNoticePermission();
  return (
    <QueryList
      query={useWarnings()}
      header={
        isAllowed ? undefined : <NoticesOff openSettings={openSettings} />
      }
      renderItem={warning => <WarningCard warning={warning} />}
      empty={{
        icon: 'check-circle-outline',
        title: 'No open warnings',
        hint: `A reading above ${overheatC} °C is listed here until someone acknowledges it.`,
      }}
    />
  );
};
