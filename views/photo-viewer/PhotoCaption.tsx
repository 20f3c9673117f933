import type {ReactElement} from 'react';
import {useIntl} from 'react-intl';
import {StyleSheet, View} from 'react-native';
import {IconButton} from '../../components/IconButton';
import {Text} from '../../components/Text';
import {spacing} from '../../helpers/theme';
import {messages} from './messages';

interface PhotoCaptionProps {
  name: string;
  date: string;
  index: number;
  count: number;
  onIndexChange: (index: number) => void;
}

/** The photo's name and date, between buttons that do what a swipe does. */
export function PhotoCaption({
  name,
  date,
  index,
  count,
  onIndexChange,
}: PhotoCaptionProps): ReactElement {
  const {formatMessage} = useIntl();
  return (
    <View style={styles.row}>
      {count > 1 && (
        <IconButton
          icon="back"
          edge="start"
          accessibilityLabel={formatMessage(messages.previous)}
          isDisabled={index === 0}
          onPress={() => onIndexChange(index - 1)}
        />
      )}
      <View accessible aria-live="polite" style={styles.texts}>
        <Text variant="headline" align="center" numberOfLines={2}>
          {name}
        </Text>
        <Text variant="caption" color="textSecondary" align="center">
          {date}
        </Text>
      </View>
      {count > 1 && (
        <IconButton
          icon="next"
          edge="end"
          accessibilityLabel={formatMessage(messages.next)}
          isDisabled={index === count - 1}
          onPress={() => onIndexChange(index + 1)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {flexDirection: 'row', alignItems: 'center', marginBottom: spacing.sm},
  texts: {flex: 1},
});
