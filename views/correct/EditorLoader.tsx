import type {ReactElement} from 'react';
import type {CorrectionSubject} from '../../catalog/images/recorrect';
import {usePhotoImage} from '../../components/corner-editor/usePhotoImage';
import {MaxFontScaleContext} from '../../components/Text';
import {useGetCorrectionSourceQuery} from '../../store/imageVersions';
import {Editor, type EditorOptions} from './Editor';
import {EditorPlaceholder} from './EditorPlaceholder';

/** Larger text would leave too little room for the photo. */
const MAX_EDITOR_FONT_SCALE = 1.4;

/** Loads the correction and the photo of `subject`, and then shows the editor. */
export function EditorLoader({
  subject,
  ...options
}: EditorOptions & {subject: CorrectionSubject}): ReactElement {
  const sourceQuery = useGetCorrectionSourceQuery(subject);
  const source = sourceQuery.data;
  const imageQuery = usePhotoImage(source?.rawPath);

  if (source && imageQuery.photoImage) {
    return (
      <MaxFontScaleContext value={MAX_EDITOR_FONT_SCALE}>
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
