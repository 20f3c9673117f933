import type {ReactElement} from 'react';
import {useIntl} from 'react-intl';
import {View} from 'react-native';
import type {WorkStatus} from '../catalog/types';
import {getStatusColor, radii, spacing} from '../helpers/theme';
import {createThemedStyles, useActiveTheme} from '../helpers/useActiveTheme';
import {statusMessages} from '../i18n/workMessages';
import {Text} from './Text';

export function StatusChip({status}: {status: WorkStatus}): ReactElement {
  const {formatMessage} = useIntl();
  const styles = useThemedStyles();
  const dotColor = getStatusColor(status, useActiveTheme());
  return (
    <View style={styles.chip}>
      <View
        style={[
          styles.dot,
          {borderColor: dotColor},
          status !== 'archived' && {backgroundColor: dotColor},
        ]}
      />
      <Text variant="badge" numberOfLines={1} style={styles.label}>
        {formatMessage(statusMessages[status])}
      </Text>
    </View>
  );
}

const useThemedStyles = createThemedStyles(({colors}) => ({
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    maxWidth: '100%',
    paddingHorizontal: spacing.sm,
    paddingVertical: 3,
    borderRadius: radii.pill,
    backgroundColor: colors.surface,
  },
  dot: {width: 7, height: 7, borderWidth: 1, borderRadius: radii.pill},
  label: {flexShrink: 1},
}));
