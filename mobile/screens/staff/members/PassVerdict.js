import { StyleSheet } from 'react-native';

import { AppIcon, AppText, Column, Row } from '../../../components';
import { radii, spacing, tones, useAppTheme } from '../../../src/theme';

const REJECTION_MESSAGES = {
  unknown_code:
    'No member has this code. If it was replaced, ask them to reopen their pass online.',
  deactivated: 'This account has been deactivated.',
  frozen: 'This membership is frozen.',
  expired: 'This membership has expired.',
  cancelled: 'This membership was cancelled.',
};

const PassVerdict = ({ isValid, reason }) => {
  const { colors } = useAppTheme();
  const { content, container } = isValid ? tones.success : tones.danger;
  return (
    <Row
      accessible
      role="alert"
      gap="md"
      style={[styles.verdict, { backgroundColor: colors[container] }]}
    >
      <AppIcon name={isValid ? 'checkmark-circle' : 'close-circle'} size={56} color={content} />
      <Column isFlexible>
        <AppText variant="title" color={content}>
          {isValid ? 'Valid pass' : 'Not valid'}
        </AppText>
        <AppText>{isValid ? 'This membership is active.' : REJECTION_MESSAGES[reason]}</AppText>
      </Column>
    </Row>
  );
};

const styles = StyleSheet.create({
  verdict: { padding: spacing.lg, borderRadius: radii.hero },
});

export default PassVerdict;
