import type {ReactElement} from 'react';
import {useIntl} from 'react-intl';
import {StyleSheet, View} from 'react-native';
import type {SyncState} from '../../catalog/types';
import {spacing} from '../../helpers/theme';
import {Icon} from '../Icon';
import {Text} from '../Text';
import {messages} from './messages';
import {useIsSyncEnabled} from './useSyncSettings';

interface SyncMarkerProps {
  syncState: SyncState;
  /** Without it, the marker is an icon alone. */
  hasLabel?: boolean;
}

const PENDING_MARKER = {
  icon: 'cloudUpload',
  color: 'warning',
  message: messages.pending,
} as const;
const MARKERS = {
  local: PENDING_MARKER,
  pending: PENDING_MARKER,
  synced: {
    icon: 'cloudCheck',
    color: 'textSecondary',
    message: messages.synced,
  },
  conflict: {icon: 'warning', color: 'danger', message: messages.conflict},
} as const;

/** Returns null while sync is off, unless the work still has a conflict. */
export function useSyncStateLabel(syncState: SyncState): string | null {
  const {formatMessage} = useIntl();
  return useIsSyncEnabled() || syncState === 'conflict'
    ? formatMessage(MARKERS[syncState].message)
    : null;
}

export function SyncMarker({
  syncState,
  hasLabel,
}: SyncMarkerProps): ReactElement | null {
  const label = useSyncStateLabel(syncState);
  if (label === null) {
    return null;
  }
  const {icon, color} = MARKERS[syncState];
  return (
    <View accessible role="img" aria-label={label} style={styles.marker}>
      <Icon name={icon} size={18} color={color} />
      {hasLabel && (
        <Text variant="caption" color={color}>
          {label}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  marker: {flexDirection: 'row', alignItems: 'center', gap: spacing.xs},
});
