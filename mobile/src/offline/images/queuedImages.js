/**
 * Picked images that await upload, by the id of their queued record. Like the write queue, they
 * survive termination and sign-out. A URI is valid only until the app is updated, so store none.
 */
export const createQueuedImages = ({ files, userId }) => {
  const buildName = recordId => `users/${userId}/queuedImages/${recordId}.jpg`;
  return {
    saveImage: (recordId, pickedUri) => files.documents.copyFile(pickedUri, buildName(recordId)),
    /** Resolves to null when the record has no image. */
    findUri: recordId => files.documents.findUri(buildName(recordId)),
    removeImage: recordId => files.documents.removePath(buildName(recordId)),
  };
};
