import type {ReactElement} from 'react';
import {useSafeAreaFrame} from 'react-native-safe-area-context';
import type {CorrectionSubject} from '../../catalog/images/recorrect';
import {usePhotoImage} from '../../components/corner-editor/usePhotoImage';
import {MaxFontScaleContext} from '../../components/Text';
import {useGetCorrectionSourceQuery} from '../../store/imageVersions';
import {Editor, type EditorOptions} from './Editor';
import {EditorPlaceholder} from './EditorPlaceholder';

/** Text grows only while the tabs fit in one row of the display, which leaves room for the photo. */
const UNSCALED_TABS_WIDTH_PT = 280;

/** Loads the correction and the photo of `subject`, and then shows the editor. */
export function EditorLoader({
  subject,
  ...options
}: EditorOptions & {subject: CorrectionSubject}): ReactElement {
  const sourceQuery = useGetCorrectionSourceQuery(subject);
  const source = sourceQuery.data;
  const imageQuery = usePhotoImage(source?.rawPath);
  const maxFontScale = Math.max(
    1,
    useSafeAreaFrame().width / UNSCALED_TABS_WIDTH_PT,
  );

  if (source && imageQuery.photoImage) {
    return (
      <MaxFontScaleContext value={maxFontScale}>
        <Editor
          {...options}
          source={source}
          photoImage={imageQuery.photoImage}
        />
      </MaxFontScaleContext>
    );
  }
  const {error, refetch} = source ? imageQuery : sourceQuery;
  return (
    <EditorPlaceholder
      position={options.position}
      saveLabel={options.saveLabel}
      error={error}
      onRetry={refetch}
      onCancel={() => options.onCancel(null)}
    />
  );
}
