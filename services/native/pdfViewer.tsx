import type {ReactElement} from 'react';
import {StyleSheet} from 'react-native';
import Pdf from 'react-native-pdf';
import type {PdfViewer, PdfViewProps} from '../PdfViewer';

const FIT_WIDTH_POLICY = 0;

function PdfView({
  uri,
  backgroundColor,
  onPageChange,
  onError,
}: PdfViewProps): ReactElement {
  return (
    <Pdf
      // The library percent-decodes a local URI, so it must receive the encoded form.
      source={{uri}}
      trustAllCerts={false}
      fitPolicy={FIT_WIDTH_POLICY}
      onLoadComplete={pageCount => onPageChange(1, pageCount)}
      onPageChanged={onPageChange}
      onError={onError}
      style={[styles.view, {backgroundColor}]}
    />
  );
}

const styles = StyleSheet.create({view: {flex: 1}});

export const pdfViewer: PdfViewer = {View: PdfView};
