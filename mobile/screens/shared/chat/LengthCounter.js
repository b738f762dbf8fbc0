import { AppText, Row } from '../../../components';
import { MAX_MESSAGE_LENGTH } from '../../../src/domain/chat/messages';

const MIN_COUNTED_LENGTH = MAX_MESSAGE_LENGTH * 0.9;

/** Appears as `length` nears the limit, and becomes an error above it. */
const LengthCounter = ({ length }) => {
  if (length < MIN_COUNTED_LENGTH) {
    return null;
  }
  const isTooLong = length > MAX_MESSAGE_LENGTH;
  return (
    <Row justify={isTooLong ? 'space-between' : 'flex-end'} isWrapping>
      {isTooLong && (
        <AppText variant="caption" color="danger" aria-live="polite">
          Too long. Shorten or split it.
        </AppText>
      )}
      <AppText variant="captionStrong" color={isTooLong ? 'danger' : 'textSubtle'} isNumeric>
        {`${length} / ${MAX_MESSAGE_LENGTH}`}
      </AppText>
    </Row>
  );
};

export default LengthCounter;
