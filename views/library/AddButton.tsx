import type {ReactElement} from 'react';
import {useIntl} from 'react-intl';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {useAddPhoto} from '../../components/add-photo/useAddPhoto';
import {IconButton} from '../../components/IconButton';
import {shadows, spacing} from '../../helpers/theme';
import {createThemedStyles} from '../../helpers/useActiveTheme';
import {useNavigation} from '../../navigation/useNavigation';
import {messages} from './messages';

const BUTTON_SIZE_PT = 60;
export const ADD_BUTTON_CLEARANCE_PT = BUTTON_SIZE_PT + spacing.md;

/** Adds a new work to the library, or existing works to the collection `collectionId`. */
export function AddButton({
  collectionId,
}: {
  collectionId: string | null;
}): ReactElement {
  const {formatMessage} = useIntl();
  const styles = useThemedStyles();
  const insets = useSafeAreaInsets();
  const {chooseSource} = useAddPhoto();
  const {openScreen} = useNavigation();
  const title = formatMessage(
    collectionId === null ? messages.add : messages.addWorks,
  );
  return (
    <IconButton
      icon="plus"
      color="background"
      accessibilityLabel={title}
      onPress={() =>
        collectionId === null
          ? chooseSource(title, {kind: 'newWork'})
          : openScreen('AddToCollection', {collectionId})
      }
      style={[styles.button, {bottom: insets.bottom + spacing.md}]}
    />
  );
}

const useThemedStyles = createThemedStyles(({colors}) => ({
  button: {
    position: 'absolute',
    right: spacing.screen,
    width: BUTTON_SIZE_PT,
    height: BUTTON_SIZE_PT,
    backgroundColor: colors.text,
    boxShadow: shadows.floating,
  },
}));
