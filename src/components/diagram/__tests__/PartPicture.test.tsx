import { render, screen } from '@testing-library/react-native';
import Svg, { Path, Rect } from 'react-native-svg';

import { PartPicture } from '../PartPicture';

describe('PartPicture', () => {
  it('draws the three faces of a library tile in any color', () => {
    render(<PartPicture code="3069" colorHex="#123abc" size={48} />);

    expect(screen.UNSAFE_getAllByType(Path)).toHaveLength(3);
  });

  it.each([
    [undefined, 48],
    [60, 60],
  ])('draws a long plate with maxWidth %s at width %i', (maxWidth, expectedWidth) => {
    render(<PartPicture code="41539" colorHex="#123ABC" size={48} maxWidth={maxWidth} />);

    expect(screen.UNSAFE_getByType(Svg).props.width).toBe(expectedWidth);
  });

  it("takes its parent's size with fillsParent", () => {
    render(<PartPicture code="3069" colorHex="#123ABC" size={48} fillsParent />);

    expect(screen.UNSAFE_getByType(Svg).props).toMatchObject({ width: '100%', height: '100%' });
  });

  it.each([undefined, 'no-such-part'])('draws a swatch of the color for code %s', (code) => {
    render(<PartPicture code={code} colorHex="#123ABC" size={48} />);

    expect(screen.UNSAFE_getAllByType(Rect).map(({ props }) => props.fill)).toContain('#123ABC');
  });
});
