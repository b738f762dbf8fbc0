import AppText from './AppText';

const EN_SPACE = '\u2002';

/** A large number followed by its smaller unit. */
const Quantity = ({ value, unit, variant = 'display', isOnHero = false }) => (
  <AppText variant={variant} color={isOnHero ? 'onHero' : 'textPrimary'}>
    {value}
    {unit ? (
      <AppText variant="section" color={isOnHero ? 'onHeroSubtle' : 'textSubtle'}>
        {EN_SPACE + unit}
      </AppText>
    ) : null}
  </AppText>
);

export default Quantity;
