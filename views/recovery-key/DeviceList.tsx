import type {ReactElement} from 'react';
import {useIntl} from 'react-intl';
import {Banner} from '../../components/Banner';
import {IconButton} from '../../components/IconButton';
import {ListGroup} from '../../components/lists/ListGroup';
import {ListRow} from '../../components/lists/ListRow';
import {useDialogs} from '../../components/sheets/useDialogs';
import {Skeleton} from '../../components/states/Skeleton';
import {describeSyncError} from '../../components/sync/describeSyncStatus';
import {useToasts} from '../../components/toasts/useToasts';
import {commonMessages} from '../../i18n/commonMessages';
import {useListDevicesQuery, useRevokeDeviceMutation} from '../../store/sync';
import type {LibraryDevice} from '../../sync/cloudLibrary';
import {messages} from './messages';

export function DeviceList(): ReactElement {
  const intl = useIntl();
  const {formatMessage} = intl;
  const {confirmAction} = useDialogs();
  const {showToast} = useToasts();
  const {data: devices, error, isFetching, refetch} = useListDevicesQuery();
  const [revokeDevice, {isLoading: isRevoking}] = useRevokeDeviceMutation();

  async function removeDevice({id, name}: LibraryDevice): Promise<void> {
    const isConfirmed = await confirmAction({
      title: formatMessage(messages.removeTitle, {name}),
      description: formatMessage(messages.removeDescription),
      confirmLabel: formatMessage(messages.remove),
      isDestructive: true,
    });
    if (isConfirmed) {
      const result = await revokeDevice(id);
      showToast(
        result.error
          ? {tone: 'error', message: describeSyncError(intl, result.error)}
          : {tone: 'success', message: formatMessage(messages.removed)},
      );
    }
  }

  if (error && !isFetching) {
    return (
      <Banner
        icon="phone"
        title={formatMessage(messages.devicesFailed)}
        description={describeSyncError(intl, error)}
        action={{label: formatMessage(commonMessages.retry), onPress: refetch}}
      />
    );
  }
  if (!devices) {
    return <Skeleton heights={[112]} />;
  }
  return (
    <ListGroup
      title={formatMessage(messages.devices)}
      footnote={formatMessage(messages.devicesFootnote)}>
      {devices.map(device => (
        <ListRow
          key={device.id}
          icon="phone"
          title={device.name}
          description={
            device.isThisDevice
              ? formatMessage(messages.thisDevice)
              : formatMessage(messages.lastSeen, {
                  time: new Date(device.lastSeenAt),
                })
          }
          trailing={
            !device.isThisDevice && (
              <IconButton
                icon="close"
                edge="end"
                accessibilityLabel={formatMessage(messages.removeDevice, {
                  name: device.name,
                })}
                color="danger"
                isDisabled={isRevoking}
                onPress={() => removeDevice(device)}
              />
            )
          }
        />
      ))}
    </ListGroup>
  );
}
