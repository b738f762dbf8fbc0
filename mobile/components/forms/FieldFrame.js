import Column from '../layout/Column';
import AppText from '../primitives/AppText';

/** A control with its label above and its error or hint below. */
const FieldFrame = ({ label, hint, errorMessage, style, children }) => (
  <Column gap="sm" style={style}>
    <AppText variant="bodyStrong">{label}</AppText>
    {children}
    {errorMessage || hint ? (
      <AppText variant="caption" color={errorMessage ? 'danger' : 'textSubtle'} aria-live="polite">
        {errorMessage ?? hint}
      </AppText>
    ) : null}
  </Column>
);

export default FieldFrame;
