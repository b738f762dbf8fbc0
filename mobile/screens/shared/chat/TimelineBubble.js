import { StyleSheet, View } from 'react-native';

import { AppIcon, AppText, PressableArea, Row } from '../../../components';
import { getMessageImage } from '../../../src/domain/chat/messages';
import { useMessageStatus } from '../../../src/hooks/chat/useQueuedMessages';
import { radii, spacing, useThemedStyles } from '../../../src/theme';
import { formatTime } from '../../../src/utils/dates';
import AuthorizedImage from '../images/AuthorizedImage';

const STATUSES = {
  queued: { icon: 'time-outline', label: 'Waiting to send' },
  sent: { icon: 'checkmark', label: 'Sent' },
  delivered: { icon: 'checkmark-done', label: 'Delivered' },
  read: { icon: 'checkmark-done', label: 'Read' },
  failed: { icon: 'alert-circle', label: 'Not sent' },
};

const OutgoingStatus = ({ message }) => {
  const status = useMessageStatus(message);
  const { icon, label } = STATUSES[status];
  const time = formatTime(message.sentAt);
  return (
    <Row accessible aria-label={`You, ${time}, ${label}`} gap="xs" justify="flex-end">
      <AppText variant="footnote" color="onPrimary" isNumeric>
        {status === 'read' ? `${time} · ${label}` : time}
      </AppText>
      <AppIcon name={icon} size={15} color="onPrimary" />
    </Row>
  );
};

const TimelineBubble = ({ message, senderName, isOutgoing, onOpenImage }) => {
  const styles = useThemedStyles(createStyles);
  const image = getMessageImage(message, 'thumbnail');
  const time = formatTime(message.sentAt);

  return (
    <View
      style={[
        styles.frame,
        isOutgoing ? styles.outgoing : styles.incoming,
        image && styles.imageFrame,
      ]}
    >
      {image && (
        <PressableArea label="Open photo" isDisabled={!onOpenImage} onPress={onOpenImage}>
          <AuthorizedImage image={image} label="Photo" style={styles.image} />
        </PressableArea>
      )}
      <View style={styles.content}>
        {message.text ? (
          <AppText selectable color={isOutgoing ? 'onPrimary' : 'textPrimary'}>
            {message.text}
          </AppText>
        ) : null}
        {isOutgoing ? (
          <OutgoingStatus message={message} />
        ) : (
          <AppText
            variant="footnote"
            color="textSubtle"
            align="right"
            isNumeric
            aria-label={`${senderName}, ${time}`}
          >
            {time}
          </AppText>
        )}
      </View>
    </View>
  );
};

const createStyles = colors =>
  StyleSheet.create({
    frame: { maxWidth: '82%', padding: 3, borderWidth: 1, borderRadius: radii.hero },
    incoming: {
      alignSelf: 'flex-start',
      borderBottomLeftRadius: spacing.xs,
      borderColor: colors.border,
      backgroundColor: colors.surface,
    },
    outgoing: {
      alignSelf: 'flex-end',
      borderBottomRightRadius: spacing.xs,
      borderColor: colors.primary,
      backgroundColor: colors.primary,
    },
    imageFrame: { width: 248 },
    image: { aspectRatio: 4 / 3, borderRadius: radii.card },
    content: { gap: 2, paddingHorizontal: 10, paddingVertical: spacing.xs },
  });

export default TimelineBubble;
