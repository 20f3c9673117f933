import {useCallback, type ReactElement} from 'react';
import {Image, StyleSheet} from 'react-native';
import {useServices} from '../../helpers/useServices';
import {useRepairImageMutation} from '../../store/imageVersions';
import {Icon} from '../Icon';

interface RenderedImageProps {
  variant: 'thumbnail' | 'corrected';
  versionId: string;
  path: string;
}

/** Fills its parent with a version's file. If the file is missing, it is rendered again from the raw photo, once. */
export function RenderedImage({
  variant,
  versionId,
  path,
}: RenderedImageProps): ReactElement | null {
  const {files} = useServices();
  const [repairImage, repair] = useRepairImageMutation();
  const startRepair = useCallback(
    () => repairImage({versionId, variant}),
    [repairImage, variant, versionId],
  );

  if (repair.isLoading || repair.isError) {
    return variant === 'thumbnail' ? <ImagePlaceholder /> : null;
  }
  return (
    <Image
      source={{uri: files.getUri(path)}}
      resizeMode="stretch"
      fadeDuration={0}
      onError={repair.isUninitialized ? startRepair : undefined}
      style={StyleSheet.absoluteFill}
      testID={variant}
    />
  );
}

export function ImagePlaceholder(): ReactElement {
  return <Icon name="image" color="textSecondary" />;
}
