import { AppIcon, AppText, Column, ListRow, RowGroup, SurfaceCard } from '../../../../components';

const NoteCard = ({ note, onEdit }) => {
  if (note) {
    return (
      <SurfaceCard onPress={onEdit}>
        <Column gap="xs">
          <AppText variant="label" color="textSubtle">
            Note
          </AppText>
          <AppText>{note}</AppText>
        </Column>
      </SurfaceCard>
    );
  }
  return onEdit ? (
    <RowGroup>
      <ListRow
        leading={<AppIcon name="create-outline" color="textSubtle" />}
        title="Add a note"
        titleVariant="body"
        titleColor="textSubtle"
        onPress={onEdit}
      />
    </RowGroup>
  ) : null;
};

export default NoteCard;
