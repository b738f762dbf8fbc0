import { AppIcon, AppText, Quantity, Row, SurfaceCard } from '../../../components';
import { METRIC_FORMATS } from '../../../src/domain/workouts/formatting';

const RecordHeroCard = ({ overline, metric, value, caption, onPress }) => {
  const quantity = METRIC_FORMATS[metric].splitValue(value);
  return (
    <SurfaceCard variant="hero" onPress={onPress}>
      <Row justify="space-between">
        <AppText variant="label" color="onHeroSubtle">
          {overline}
        </AppText>
        <AppIcon name="trophy" size={22} color="personalBestOnHero" />
      </Row>
      <Quantity
        isOnHero
        value={quantity.value}
        unit={metric === 'est1rm' ? 'kg est. 1RM' : quantity.unit}
      />
      <AppText color="onHero">{caption}</AppText>
    </SurfaceCard>
  );
};

export default RecordHeroCard;
