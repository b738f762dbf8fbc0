import { screen, waitFor } from '@testing-library/react-native';
import { Image } from 'react-native';

import { uploadAvatar } from '../../src/api/profile';
import { createFakeFiles } from '../fakes/createFakeFiles';
import { PICKED_IMAGE_URI } from '../fakes/createFakeImagePicker';

export const createAvatar = async (server, user) =>
  uploadAvatar(
    await server.createApiClient(user),
    await createFakeFiles().createUploadPart(PICKED_IMAGE_URI),
  );

/** Resolves to the URI of the last rendered image. Avatars are decorative, so they have no label. */
export const findImageUri = () =>
  waitFor(() => screen.UNSAFE_getAllByType(Image).at(-1).props.source.uri);
