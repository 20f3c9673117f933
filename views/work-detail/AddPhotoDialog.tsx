import {useState, type ReactElement} from 'react';
import {useIntl} from 'react-intl';
import {StyleSheet, View} from 'react-native';
import {ADDITIONAL_PHOTO_KINDS} from '../../catalog/types';
import {messages as sourceMessages} from '../../components/add-photo/messages';
import {Button} from '../../components/Button';
import {OptionCard} from '../../components/OptionCard';
import {SheetTitle} from '../../components/sheets/SheetTitle';
import {photoKindMessages} from '../../components/stages/messages';
import {spacing} from '../../helpers/theme';
import {messages, photoKindDescriptions} from './messages';

export interface PhotoChoice {
  kind: (typeof ADDITIONAL_PHOTO_KINDS)[number];
  source: 'openCamera' | 'importPhotos';
}

export function AddPhotoDialog({
  onClose,
}: {
  onClose: (choice: PhotoChoice) => void;
}): ReactElement {
  const {formatMessage} = useIntl();
  const [selectedKind, setSelectedKind] = useState<PhotoChoice['kind']>('back');
  const title = formatMessage(messages.photoKindTitle);
  return (
    <>
      <SheetTitle title={title} />
      <View role="radiogroup" aria-label={title} style={styles.kinds}>
        {ADDITIONAL_PHOTO_KINDS.map(kind => (
          <OptionCard
            key={kind}
            title={formatMessage(photoKindMessages[kind])}
            description={formatMessage(photoKindDescriptions[kind])}
            isSelected={kind === selectedKind}
            onPress={() => setSelectedKind(kind)}
          />
        ))}
      </View>
      <View style={styles.buttons}>
        <Button
          icon="image"
          variant="secondary"
          label={formatMessage(sourceMessages.import)}
          onPress={() => onClose({kind: selectedKind, source: 'importPhotos'})}
          style={styles.button}
        />
        <Button
          icon="camera"
          label={formatMessage(sourceMessages.capture)}
          onPress={() => onClose({kind: selectedKind, source: 'openCamera'})}
          style={styles.button}
        />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  kinds: {gap: spacing.sm},
  buttons: {flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm},
  button: {flexGrow: 1},
});
