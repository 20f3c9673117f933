import type {Size} from '../../../imaging/types';
import type {TextRun} from '../text/types';
import type {DocumentImage} from '../types';

/** In points from the top left corner, as is every length of a layout. */
export interface Rectangle extends Size {
  x: number;
  y: number;
}

/** The bounds span the run's advance width and its line height. */
export interface TextElement extends Rectangle {
  type: 'text';
  run: TextRun;
}

export interface ImageElement extends Rectangle {
  type: 'image';
  image: DocumentImage;
}

/** An outlined rectangle, or a horizontal rule if `height` is 0. */
export interface StrokeElement extends Rectangle {
  type: 'stroke';
  lineWidth: number;
  gray: number;
}

export interface QrCodeElement extends Rectangle {
  type: 'qrCode';
  text: string;
}

interface SignatureFieldElement extends Rectangle {
  type: 'signatureField';
}

export type PageElement =
  | TextElement
  | ImageElement
  | StrokeElement
  | QrCodeElement
  | SignatureFieldElement;

export interface Page {
  size: Size;
  elements: PageElement[];
}

/** Lays out consecutive pages. Sections are deferred so that generation can yield between them. */
export type LayoutSection = () => Page[];

export interface DocumentLayout {
  title: string;
  author: string;
  workCount: number;
  sections: LayoutSection[];
}
