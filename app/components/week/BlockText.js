import { Text } from 'react-native';
import { fitText } from './fitText';

const SIDEWAYS_BELOW_WIDTH = 24;

/** A block's title and, where there is room, its details, in an area of `width` by `height`. */
export default function BlockText({ title, details, color, width, height, largest }) {
  // A narrow column would break every word, so the title runs down it instead.
  const isSideways = width < SIDEWAYS_BELOW_WIDTH && height > 2 * width;
  const area = isSideways ? { width: height, height: width } : { width, height };
  const { type, room, needed } = fitText(title, { ...area, largest });
  const detailLines =
    details && !isSideways ? Math.max(room > 2 ? 1 : 0, Math.min(2, room - needed)) : 0;
  const detailArea = {
    width,
    height: detailLines * type.lineHeight,
    largest: Math.min(type.fontSize, largest - 2),
  };
  const turned = isSideways && {
    width: height,
    maxWidth: height,
    transformOrigin: 'left top',
    transform: `translateX(${Math.max(width, type.lineHeight)}px) rotate(90deg)`,
  };

  return (
    <>
      <Text
        allowFontScaling={false}
        numberOfLines={room - detailLines}
        style={{ color, fontWeight: '700', ...type, ...turned }}
      >
        {title}
      </Text>
      {detailLines > 0 ? (
        <Text
          allowFontScaling={false}
          numberOfLines={detailLines}
          style={{ color, ...fitText(details, detailArea).type }}
        >
          {details}
        </Text>
      ) : null}
    </>
  );
}
