import type {ReactElement, ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {Text} from '../../components/Text';
import {TextButton} from '../../components/TextButton';
import {spacing} from '../../helpers/theme';

interface PhotoSectionProps {
  title: string;
  addLabel: string;
  onAdd: () => void;
  children: ReactNode;
}

export function PhotoSection({
  title,
  addLabel,
  onAdd,
  children,
}: PhotoSectionProps): ReactElement {
  return (
    <View>
      <View style={styles.heading}>
        <Text role="heading" variant="headline" style={styles.title}>
          {title}
        </Text>
        <TextButton label={addLabel} onPress={onAdd} />
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  // The button's touch target supplies part of the space above the heading.
  heading: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.md,
    marginTop: -spacing.xs,
  },
  title: {flexShrink: 1},
});
