import {useState} from 'react';
import type {LengthUnit} from '../../../catalog/types';
import {useShowSheet} from '../../../components/sheets/SheetHost';
import type {Quad} from '../../../imaging/types';
import type {WallPhoto} from '../../../wall/importWallPhoto';
import {
  getCommonDoorSize,
  INITIAL_REFERENCE_CORNERS,
  orientPaper,
  PAPER_SIZES,
  type ReferenceSize,
} from '../../../wall/photoReference';
import {messages} from '../messages';
import {ReferenceSizeDialog} from './ReferenceSizeDialog';

export const REFERENCE_KINDS = ['a4', 'letter', 'door', 'other'] as const;

type ReferenceKind = (typeof REFERENCE_KINDS)[number];

export interface ReferenceDraft {
  corners: Quad;
  /** `kind` and `size` are null until the user chooses, because a default would give a wrong scale unnoticed. */
  kind: ReferenceKind | null;
  size: ReferenceSize | null;
  setCorners: (corners: Quad) => void;
  /** Asks for the size of anything but paper. */
  chooseKind: (kind: ReferenceKind) => Promise<void>;
}

function isPaper(kind: ReferenceKind | null): kind is keyof typeof PAPER_SIZES {
  return kind !== null && kind in PAPER_SIZES;
}

export function useReferenceDraft(
  photo: WallPhoto,
  unit: LengthUnit,
): ReferenceDraft {
  const showSheet = useShowSheet();
  const [corners, setCorners] = useState(INITIAL_REFERENCE_CORNERS);
  const [kind, setKind] = useState<ReferenceKind | null>(null);
  const [measuredSize, setMeasuredSize] = useState<ReferenceSize | null>(null);

  async function chooseKind(nextKind: ReferenceKind): Promise<void> {
    if (isPaper(nextKind)) {
      setKind(nextKind);
      return;
    }
    const isDoor = nextKind === 'door';
    const suggestedSize = isDoor ? getCommonDoorSize(unit) : null;
    const size = await showSheet<ReferenceSize>(
      closeSheet => (
        <ReferenceSizeDialog
          description={
            isDoor ? messages.doorDescription : messages.sizeDescription
          }
          initialSize={nextKind === kind ? measuredSize : suggestedSize}
          defaultUnit={unit}
          onClose={closeSheet}
        />
      ),
      {isDismissible: false},
    );
    if (size) {
      setKind(nextKind);
      setMeasuredSize(size);
    }
  }

  const size = isPaper(kind)
    ? orientPaper(PAPER_SIZES[kind], corners, photo)
    : measuredSize;
  return {corners, kind, size, setCorners, chooseKind};
}
