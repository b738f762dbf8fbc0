import { StyleSheet, View } from 'react-native';
import { Line, Svg } from 'react-native-svg';

import { AppText, Column, Row } from '../../../components';
import { radii, spacing, useAppTheme, useThemedStyles } from '../../../src/theme';
import { formatFullDate } from '../../../src/utils/dates';
import MembershipBadge from '../../shared/account/MembershipBadge';
import UserName from '../../shared/account/UserName';
import UserPhoto from '../../shared/images/UserPhoto';
import PassCode from './PassCode';

const getEndDateLabel = (endDate, today, isValid) => {
  if (endDate === null) {
    return 'Membership';
  }
  if (isValid) {
    return 'Valid until';
  }
  return endDate < today ? 'Ended' : 'End date';
};

const PassCard = ({ user, status, today }) => {
  const styles = useThemedStyles(createStyles);
  const { colors } = useAppTheme();
  const { planName, passCode, endDate } = user.membership;
  const isValid = status === 'active';

  return (
    <View style={styles.card}>
      <Row gap="md" style={[styles.header, !isValid && styles.inactiveHeader]}>
        <UserPhoto user={user} size={64} />
        <Column isFlexible>
          <AppText variant="label" color="onHeroSubtle" numberOfLines={2}>
            {user.club.name}
          </AppText>
          <UserName name={user.name} color="onHero" />
          <AppText variant="caption" color="onHeroSubtle" numberOfLines={2}>
            {planName}
          </AppText>
        </Column>
      </Row>
      <PassCode passCode={passCode} isValid={isValid} />
      {/* iOS cannot draw a dashed border on one side of a View. */}
      <Svg width="100%" height={2}>
        <Line
          x2="100%"
          y1={1}
          y2={1}
          stroke={colors.border}
          strokeWidth={2}
          strokeDasharray="6 4"
        />
      </Svg>
      <Row justify="space-between" isWrapping style={styles.footer}>
        <Column accessible>
          <AppText variant="label" color="textSubtle">
            {getEndDateLabel(endDate, today, isValid)}
          </AppText>
          <AppText variant="section">{endDate ? formatFullDate(endDate) : 'No end date'}</AppText>
        </Column>
        <MembershipBadge status={status} />
      </Row>
    </View>
  );
};

const createStyles = colors =>
  StyleSheet.create({
    card: {
      borderWidth: 1,
      borderColor: colors.border,
      borderRadius: radii.sheet,
      backgroundColor: colors.surface,
      overflow: 'hidden',
    },
    header: {
      minHeight: 104,
      paddingHorizontal: spacing.lg,
      paddingVertical: spacing.md,
      backgroundColor: colors.heroSurface,
    },
    inactiveHeader: { backgroundColor: colors.heroSurfaceInactive },
    footer: { paddingHorizontal: 20, paddingVertical: spacing.lg },
  });

export default PassCard;
