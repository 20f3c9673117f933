import {useState, type ReactElement} from 'react';
import {useIntl} from 'react-intl';
import {View} from 'react-native';
import {Text} from '../../components/Text';
import {spacing} from '../../helpers/theme';
import {createThemedStyles, useActiveTheme} from '../../helpers/useActiveTheme';
import {useServices} from '../../helpers/useServices';
import {commonMessages} from '../../i18n/commonMessages';
import type {PdfViewProps} from '../../services/PdfViewer';
import {messages} from './messages';

/** The PDF, with the number of the page in view above it. */
export function DocumentPages({
  uri,
  onError,
}: Pick<PdfViewProps, 'uri' | 'onError'>): ReactElement {
  const {formatMessage} = useIntl();
  const {pdfViewer} = useServices();
  const {colors} = useActiveTheme();
  const styles = useThemedStyles();
  const [position, setPosition] = useState<{
    pageNumber: number;
    pageCount: number;
  }>();
  return (
    <View style={styles.container}>
      <Text
        variant="label"
        color="textSecondary"
        align="center"
        style={styles.position}>
        {position
          ? formatMessage(messages.page, position)
          : formatMessage(commonMessages.loading)}
      </Text>
      <pdfViewer.View
        uri={uri}
        backgroundColor={colors.surface}
        onPageChange={(pageNumber, pageCount) =>
          setPosition({pageNumber, pageCount})
        }
        onError={onError}
      />
    </View>
  );
}

const useThemedStyles = createThemedStyles(({colors}) => ({
  container: {
    flex: 1,
    paddingHorizontal: spacing.md,
    backgroundColor: colors.surface,
  },
  position: {paddingVertical: spacing.sm},
}));
