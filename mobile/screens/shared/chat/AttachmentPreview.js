import { StyleSheet } from 'react-native';

import { AppText, Column, IconButton, Row } from '../../../components';
import { radii } from '../../../src/theme';
import AuthorizedImage from '../images/AuthorizedImage';

const AttachmentPreview = ({ uri, onRemove }) => (
  <Row gap="md">
    <AuthorizedImage image={{ uri }} label="Attached photo" style={styles.thumbnail} />
    <Column isFlexible>
      <AppText variant="bodyStrong">Photo attached</AppText>
      <AppText variant="caption" color="textSubtle">
        Add a caption if you like.
      </AppText>
    </Column>
    <IconButton icon="close-circle" color="textSubtle" label="Remove photo" onPress={onRemove} />
  </Row>
);

const styles = StyleSheet.create({
  thumbnail: { width: 56, height: 56, borderRadius: radii.control },
});

export default AttachmentPreview;
