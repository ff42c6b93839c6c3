import {fitSize} from '@domain/photo';
import {COLUMN_GAP} from './metrics';

const MIN_CAPTION_WIDTH = 196;
const PANORAMA_ASPECT_RATIO = 2;
const PLACEHOLDER_ASPECT_RATIO = 4 / 3;

// The stamp of a narrower image is drawn as for this edge, which gives 9 px text.
const MIN_STAMP_EDGE = 290;

// The smallest frame that holds such a stamp with all its rows.
const MIN_FRAME = {width: 220, height: 124};

/** Sizes a photo and its stamp. Only a panorama takes the page's full width. */
export function layOutFrame({image, stamp}, {contentWidth, maxHeight}) {
  const aspectRatio = image.fault
    ? PLACEHOLDER_ASPECT_RATIO
    : image.width / image.height;
  const isPanorama = aspectRatio > PANORAMA_ASPECT_RATIO;
  const {width, height} = fitSize(aspectRatio, {
    width: contentWidth - (isPanorama ? 0 : MIN_CAPTION_WIDTH + COLUMN_GAP),
    height: maxHeight,
  });
  const imageSize = {width: Math.ceil(width), height: Math.ceil(height)};
  const shortEdge = Math.min(width, height);
  // An enlarged banner would hide most of a panorama, so it adjoins the image.
  const isStampAdjacent =
    isPanorama && stamp.theme.isBanner && shortEdge < MIN_STAMP_EDGE;
  const pictureHeight = Math.max(imageSize.height, MIN_FRAME.height);
  return {
    imageSize,
    isPanorama,
    isStampAdjacent,
    stampEdge: Math.max(shortEdge, MIN_STAMP_EDGE),
    pictureHeight,
    width: Math.max(imageSize.width, MIN_FRAME.width),
    height: pictureHeight + (isStampAdjacent ? MIN_FRAME.height : 0),
  };
}
