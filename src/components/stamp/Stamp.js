import {View} from 'react-native';
import {STAMP_METRICS} from '@constants/stampThemes';
import {useStampModel} from '@hooks/useStampModel';
import ScaledLayer from './ScaledLayer';
import StampContent from './StampContent';
import {getStampStyles} from './stampStyles';

// Small stamps are laid out at this size and scaled down, because text at a few
// dp is rounded to whole pixels and would wrap differently at each size.
const MIN_LAYOUT_EDGE = 400;

// React Native has no text stroke, so an outline is four shifted copies.
const OUTLINE_DIRECTIONS = [
  [-1, -1],
  [1, -1],
  [-1, 1],
  [1, 1],
];

/** Covers an upright image of `width` by `height` dp with the stamp of `photo`. */
export default function Stamp({
  photo,
  width,
  height,
  imageShortEdge = Math.min(width, height),
  testID,
  onLogoSettled,
}) {
  const model = useStampModel(photo);
  const shortEdge = Math.max(imageShortEdge, MIN_LAYOUT_EDGE);
  const stampStyles = getStampStyles(
    model.theme,
    model.isTop,
    model.isLeft,
    shortEdge,
  );
  const contentProps = {model, shortEdge, styles: stampStyles};
  const outlineWidth = STAMP_METRICS.outlineWidth * shortEdge;
  return (
    <ScaledLayer
      width={width}
      height={height}
      scale={imageShortEdge / shortEdge}>
      {model.theme.outlineColor &&
        OUTLINE_DIRECTIONS.map(([x, y]) => (
          <View
            key={`${x},${y}`}
            aria-hidden
            style={[
              stampStyles.layer,
              {left: x * outlineWidth, top: y * outlineWidth},
            ]}>
            <StampContent isOutline {...contentProps} />
          </View>
        ))}
      <View style={stampStyles.layer}>
        <StampContent
          testID={testID}
          onLogoSettled={onLogoSettled}
          {...contentProps}
        />
      </View>
    </ScaledLayer>
  );
}
