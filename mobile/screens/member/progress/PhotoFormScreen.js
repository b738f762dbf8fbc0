import moment from 'moment';
import { useEffect } from 'react';
import { StyleSheet } from 'react-native';

import { Column, FormChoiceField, FormScreen, InlineNotice, LinkButton } from '../../../components';
import { POSE_LABELS } from '../../../src/domain/progress/photos';
import { useImagePicker } from '../../../src/hooks/images/useImagePicker';
import { usePhotoWrites } from '../../../src/hooks/progress/usePhotos';
import { useValidatedForm } from '../../../src/hooks/useValidatedForm';
import { radii } from '../../../src/theme';
import { IMAGE_ERROR_MESSAGES } from '../../../src/utils/imageErrorMessages';
import AuthorizedImage from '../../shared/images/AuthorizedImage';
import ImageSourceSheet from '../../shared/images/ImageSourceSheet';
import TakenAtField from './TakenAtField';

const POSE_OPTIONS = Object.entries(POSE_LABELS).map(([value, label]) => ({ value, label }));

const DELETE_CONFIRMATION = {
  title: 'Delete this photo?',
  message: 'It’s removed for you and your coach. This can’t be undone.',
  confirmLabel: 'Delete',
  isDestructive: true,
};

/** The route has the `uri` of a picked image or the `photo` to edit. */
const PhotoFormScreen = ({ route }) => {
  const { photo, uri: initialUri = null } = route.params;
  const { addPhoto, editPhoto, removePhoto } = usePhotoWrites();
  const form = useValidatedForm({
    defaultValues: {
      uri: null,
      pose: photo?.pose ?? 'front',
      takenAt: photo?.takenAt ?? moment().toISOString(),
    },
    parsers: {},
  });
  const { clearErrors, formState, setValue, watch } = form;
  const picker = useImagePicker(uri => {
    setValue('uri', uri);
    clearErrors();
  });

  // A picked image is an unsaved change, so leaving the screen asks first.
  useEffect(() => {
    setValue('uri', initialUri, { shouldDirty: true });
  }, [initialUri, setValue]);

  return (
    <FormScreen
      title={photo ? 'Edit photo' : 'New photo'}
      form={form}
      submitLabel={formState.errors.root?.submit ? 'Retry' : 'Save'}
      onSubmit={values => (photo ? editPhoto(photo.id, values) : addPhoto(values))}
      errorMessages={IMAGE_ERROR_MESSAGES}
      deletion={
        photo && {
          label: 'Delete photo',
          confirmation: DELETE_CONFIRMATION,
          onDelete: () => removePhoto(photo),
        }
      }
    >
      <Column align="center">
        <AuthorizedImage
          image={photo ? { url: photo.url } : { uri: watch('uri') ?? initialUri }}
          label="Your photo"
          style={styles.preview}
        />
        {!photo && <LinkButton label="Choose another" onPress={picker.openSheet} />}
      </Column>
      <FormChoiceField isSegmented name="pose" label="Pose" options={POSE_OPTIONS} />
      <TakenAtField />
      <InlineNotice icon="lock-closed-outline" message="Only you and your coach can see it." />
      <ImageSourceSheet picker={picker} title="Choose another" />
    </FormScreen>
  );
};

const styles = StyleSheet.create({
  preview: { width: '58%', aspectRatio: 3 / 4, borderRadius: radii.card },
});

export default PhotoFormScreen;
