import { FormScreen, FormSwitchField, FormTextField, RowGroup } from '../../../components';
import fieldLimits from '../../../src/api/fieldLimits.json';
import { createTextParser } from '../../../src/domain/fieldParsers';
import { useAnnouncementWrites } from '../../../src/hooks/announcements/useStaffAnnouncements';
import { useValidatedForm } from '../../../src/hooks/useValidatedForm';

const LIMITS = fieldLimits.AnnouncementInput;

const PARSERS = {
  title: createTextParser({ ...LIMITS.title, requiredMessage: 'Enter a title.' }),
  body: createTextParser({ ...LIMITS.body, requiredMessage: 'Write a message.' }),
};

const NEW_ANNOUNCEMENT = { id: null, title: '', body: '', published: false, pushSent: false };

const DELETE_CONFIRMATION = {
  title: 'Delete this announcement?',
  message: 'It’s removed for everyone. This can’t be undone.',
  confirmLabel: 'Delete',
  isDestructive: true,
};

const getSubmitLabel = ({ wasPublished, isPublished, isPushPending }) => {
  if (!isPublished) {
    return wasPublished ? 'Unpublish' : 'Save draft';
  }
  const verb = wasPublished ? 'Save' : 'Publish';
  return isPushPending ? `${verb} and notify members` : verb;
};

const getPushHint = ({ isPublished, pushSent }) => {
  if (pushSent) {
    return 'Already sent. Edits don’t send another.';
  }
  return isPublished ? 'Goes to every member, once.' : 'Available when it’s published.';
};

const AnnouncementEditorScreen = ({ route }) => {
  const { id, title, body, published, pushSent } = route.params?.announcement ?? NEW_ANNOUNCEMENT;
  const { addAnnouncement, editAnnouncement, removeAnnouncement } = useAnnouncementWrites();
  const form = useValidatedForm({
    defaultValues: { title, body, published, sendPush: pushSent },
    parsers: PARSERS,
  });
  const [isPublished, sendPush] = form.watch(['published', 'sendPush']);
  const isPushPending = sendPush && !pushSent;

  return (
    <FormScreen
      title={id ? 'Edit announcement' : 'New announcement'}
      form={form}
      submitLabel={getSubmitLabel({ wasPublished: published, isPublished, isPushPending })}
      onSubmit={values => (id ? editAnnouncement(id, values) : addAnnouncement(values))}
      deletion={
        id && {
          label: 'Delete announcement',
          confirmation: DELETE_CONFIRMATION,
          onDelete: () => removeAnnouncement(id),
        }
      }
    >
      <FormTextField name="title" label="Title" placeholder="e.g. Holiday opening hours" />
      <FormTextField name="body" label="Message" multiline rows={8} />
      <RowGroup>
        <FormSwitchField
          name="published"
          label="Published"
          hint={isPublished ? 'Members see it on Home.' : 'Only staff can see a draft.'}
        />
        <FormSwitchField
          name="sendPush"
          label="Send a push notification"
          hint={getPushHint({ isPublished, pushSent })}
          isDisabled={pushSent || !isPublished}
        />
      </RowGroup>
    </FormScreen>
  );
};

export default AnnouncementEditorScreen;
