import {
  Children,
  Fragment,
  isValidElement,
  type ReactElement,
  type ReactNode,
} from 'react';
import {View} from 'react-native';
import {radii, spacing} from '../../helpers/theme';
import {createThemedStyles} from '../../helpers/useActiveTheme';
import {Text} from '../Text';
import {Divider} from './Divider';

interface ListGroupProps {
  title?: string;
  /** Each direct child is one row. */
  children: ReactNode;
  footnote?: string;
}

export function ListGroup({
  title,
  children,
  footnote,
}: ListGroupProps): ReactElement {
  const styles = useThemedStyles();
  const rows = Children.toArray(children).filter(isValidElement);
  return (
    <View style={styles.section}>
      {title !== undefined && (
        <Text role="heading" variant="label" color="textSecondary">
          {title}
        </Text>
      )}
      <View style={styles.group}>
        {rows.map((row, index) => (
          <Fragment key={row.key}>
            {index > 0 && <Divider />}
            {row}
          </Fragment>
        ))}
      </View>
      {footnote !== undefined && (
        <Text variant="caption" color="textSecondary">
          {footnote}
        </Text>
      )}
    </View>
  );
}

const useThemedStyles = createThemedStyles(({colors}) => ({
  section: {gap: spacing.sm},
  group: {
    paddingHorizontal: spacing.lg,
    borderRadius: radii.group,
    backgroundColor: colors.surface,
  },
}));
