import { useImperativeHandle, useRef, useState } from 'react';
import { StyleSheet, TextInput } from 'react-native';

import { IconButton, Row } from '../../../components';
import { getMessageLength, MAX_MESSAGE_LENGTH } from '../../../src/domain/chat/messages';
import { useMessageDraft } from '../../../src/hooks/chat/useMessageDraft';
import { useMessageWrites } from '../../../src/hooks/chat/useQueuedMessages';
import { useImagePicker } from '../../../src/hooks/images/useImagePicker';
import { useAsyncAction } from '../../../src/hooks/useAsyncAction';
import { useDiscardConfirmation } from '../../../src/hooks/useDiscardConfirmation';
import {
  MAX_FONT_SCALE,
  radii,
  sizes,
  spacing,
  useAppTheme,
  useThemedStyles,
} from '../../../src/theme';
import ImageSourceSheet from '../images/ImageSourceSheet';
import AttachmentPreview from './AttachmentPreview';
import LengthCounter from './LengthCounter';

const DISCARD_CONFIRMATION = { title: 'Discard this photo?', message: 'It hasn’t been sent yet.' };

/** `ref` receives `{focusInput, restoreText}`. */
const MessageComposer = ({ ref, thread, onEnqueued }) => {
  const styles = useThemedStyles(createStyles);
  const { colors } = useAppTheme();
  const { enqueueMessage } = useMessageWrites();
  const [text, setText] = useMessageDraft(thread.memberId);
  const [imageUri, setImageUri] = useState(null);
  const picker = useImagePicker(setImageUri);
  const inputRef = useRef(null);
  // The text persists as a draft, but the picked file is temporary.
  useDiscardConfirmation(imageUri !== null, DISCARD_CONFIRMATION);

  const focusInput = () => inputRef.current?.focus();
  const restoreText = restoredText => {
    setText(currentText => [restoredText, currentText].filter(Boolean).join('\n'));
    focusInput();
  };
  useImperativeHandle(ref, () => ({ focusInput, restoreText }));

  const sendAction = useAsyncAction({
    action: async () => {
      // Clearing first keeps whatever is typed while the message is being stored.
      setText('');
      setImageUri(null);
      try {
        await enqueueMessage(thread, { text, imageUri });
      } catch (error) {
        restoreText(text);
        setImageUri(imageUri);
        throw error;
      }
      onEnqueued();
    },
    failureTitle: 'Couldn’t send the message',
  });

  const length = getMessageLength(text);
  const isTooLong = length > MAX_MESSAGE_LENGTH;
  const canSend = (length > 0 || imageUri !== null) && !isTooLong && !sendAction.isRunning;

  return (
    <>
      {imageUri && <AttachmentPreview uri={imageUri} onRemove={() => setImageUri(null)} />}
      <Row align="flex-end">
        <IconButton
          icon="image-outline"
          color="primary"
          label="Attach a photo"
          onPress={picker.openSheet}
          style={styles.attachButton}
        />
        <TextInput
          ref={inputRef}
          multiline
          aria-label="Message"
          placeholder="Message"
          placeholderTextColor={colors.textSubtle}
          cursorColor={colors.primary}
          maxFontSizeMultiplier={MAX_FONT_SCALE}
          value={text}
          onChangeText={setText}
          style={[styles.input, isTooLong && styles.invalidInput]}
        />
        <IconButton
          icon="arrow-up"
          color={canSend ? 'onPrimary' : 'primary'}
          label="Send"
          isDisabled={!canSend}
          onPress={sendAction.run}
          style={[styles.sendButton, canSend && styles.enabledSendButton]}
        />
      </Row>
      <LengthCounter length={length} />
      <ImageSourceSheet picker={picker} title="Attach a photo" />
    </>
  );
};

const createStyles = colors =>
  StyleSheet.create({
    attachButton: { marginLeft: -spacing.sm, marginRight: -spacing.xs },
    input: {
      flex: 1,
      minHeight: sizes.touchTarget,
      maxHeight: 122,
      paddingHorizontal: 14,
      paddingTop: 11,
      paddingBottom: 11,
      borderWidth: 1,
      borderColor: colors.border,
      borderRadius: sizes.touchTarget / 2,
      fontSize: 16,
      lineHeight: 20,
      color: colors.textPrimary,
    },
    invalidInput: { borderColor: colors.danger },
    sendButton: { borderRadius: radii.round, backgroundColor: colors.primaryContainer },
    enabledSendButton: { backgroundColor: colors.primary },
  });

export default MessageComposer;
