export interface Size {
  width: number;
  height: number;
}

/** A rectangle in fractions, 0 to 1, of the upright and unmirrored source frame. */
export interface CropRect extends Size {
  x: number;
  y: number;
}

/** Maps an upright source frame to the visible picture: crop first, then mirror. */
export interface Framing {
  cropRect: CropRect;
  isMirrored: boolean;
}

export const FULL_FRAMING: Framing = {
  cropRect: { x: 0, y: 0, width: 1, height: 1 },
  isMirrored: false,
};

/** Returns the largest centred region of `sourceSize` whose width / height is `aspectRatio`. */
export function computeCropRect(sourceSize: Size, aspectRatio: number): CropRect {
  'worklet';
  const sourceAspectRatio = sourceSize.width / sourceSize.height;
  const width = Math.min(1, aspectRatio / sourceAspectRatio);
  const height = Math.min(1, sourceAspectRatio / aspectRatio);
  return { x: (1 - width) / 2, y: (1 - height) / 2, width, height };
}

/** Returns the size of `cropRect` in whole pixels of `sourceSize`. */
export function computeCroppedSize(sourceSize: Size, cropRect: CropRect): Size {
  'worklet';
  return {
    width: Math.max(1, Math.round(sourceSize.width * cropRect.width)),
    height: Math.max(1, Math.round(sourceSize.height * cropRect.height)),
  };
}

/** Scales `size` down to fit `bounds`, in whole pixels. A size that already fits is unchanged. */
export function limitSize(size: Size, bounds: Size): Size {
  'worklet';
  const scale = Math.min(1, bounds.width / size.width, bounds.height / size.height);
  return {
    width: Math.max(1, Math.round(size.width * scale)),
    height: Math.max(1, Math.round(size.height * scale)),
  };
}

/** 4:2:0 chroma subsampling needs even dimensions. */
export function roundDownToEven({ width, height }: Size): Size {
  return { width: Math.max(2, width - (width % 2)), height: Math.max(2, height - (height % 2)) };
}
