import type {ReactElement} from 'react';
import {useIntl} from 'react-intl';
import {StyleSheet, View} from 'react-native';
import {spacing} from '../../helpers/theme';
import {useServices} from '../../helpers/useServices';
import {useStoreSelector} from '../../store/hooks';
import {selectSyncStatus} from '../../store/syncStatus';
import {Icon} from '../Icon';
import {Text} from '../Text';
import {
  describeActivity,
  describeLastSync,
  type SyncActivity,
} from './describeSyncStatus';
import {messages} from './messages';
import {useIsSyncEnabled} from './useSyncSettings';

export function SyncStatusLine(): ReactElement {
  const intl = useIntl();
  const {clock} = useServices();
  const status = useStoreSelector(selectSyncStatus);
  const activity: SyncActivity | null = useIsSyncEnabled()
    ? describeActivity(intl, status)
    : {title: intl.formatMessage(messages.off)};
  const color = activity?.remedy ? 'warning' : 'textSecondary';
  return (
    <View style={styles.line}>
      <Icon name="cloud" size={18} color={color} />
      <Text variant="caption" color={color} style={styles.text}>
        {activity?.title ?? describeLastSync(intl, status, clock.getTimeMs())}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  line: {flexDirection: 'row', alignItems: 'center', gap: spacing.sm},
  text: {flex: 1},
});
