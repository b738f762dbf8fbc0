import { StyleSheet } from 'react-native';

import { radii, spacing, tones, useAppTheme } from '../../src/theme';
import Column from '../layout/Column';
import Row from '../layout/Row';
import AppIcon from '../primitives/AppIcon';
import AppText from '../primitives/AppText';
import LinkButton from '../primitives/LinkButton';

/** `actions` is a list of `LinkButton` props. */
const InlineNotice = ({
  icon = 'information-circle-outline',
  tone = 'neutral',
  title,
  message,
  actions,
}) => {
  const { colors } = useAppTheme();
  const { content, container } = tones[tone];
  return (
    <Row
      align="flex-start"
      aria-live="polite"
      style={[styles.notice, { backgroundColor: colors[container] }]}
    >
      <AppIcon name={icon} size={18} color={content} />
      <Column isFlexible>
        {title ? <AppText variant="bodyStrong">{title}</AppText> : null}
        <AppText variant="caption" color={content}>
          {message}
        </AppText>
        {actions && (
          <Row gap="lg" style={styles.actions}>
            {actions.map(action => (
              <LinkButton key={action.label} {...action} style={styles.action} />
            ))}
          </Row>
        )}
      </Column>
    </Row>
  );
};

const styles = StyleSheet.create({
  notice: { padding: spacing.md, borderRadius: radii.control },
  actions: { marginBottom: -spacing.sm },
  action: { alignItems: 'flex-start' },
});

export default InlineNotice;
