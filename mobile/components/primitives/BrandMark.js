import Svg, { Rect } from 'react-native-svg';

import { useAppTheme } from '../../src/theme';

const BrandMark = ({ size = 72 }) => {
  const { colors } = useAppTheme();
  return (
    <Svg width={size} height={size} viewBox="0 0 72 72">
      <Rect width={72} height={72} rx={18} fill={colors.heroSurface} />
      <Rect x={9} y={33} width={54} height={6} rx={3} fill={colors.onHero} />
      <Rect x={18} y={27} width={9} height={18} rx={4} fill={colors.onHero} />
      <Rect x={31} y={20} width={9} height={32} rx={4} fill={colors.onHero} />
      <Rect x={44} y={13} width={9} height={46} rx={4} fill={colors.personalBestOnHero} />
    </Svg>
  );
};

export default BrandMark;
