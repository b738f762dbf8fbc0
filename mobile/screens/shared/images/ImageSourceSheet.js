import {
  BottomSheet,
  EmptyState,
  IconTile,
  ListRow,
  RowGroup,
  ScrollContent,
} from '../../../components';

const SOURCES = {
  camera: {
    label: 'Take a photo',
    icon: 'camera-outline',
    denial: {
      title: 'Camera access is off',
      message: 'Topset needs the camera to take a photo. Allow it in Settings, then come back.',
    },
  },
  library: {
    label: 'Choose from library',
    icon: 'images-outline',
    denial: {
      title: 'Photo access is off',
      message: 'Topset needs your library to add a photo. Allow it in Settings, then come back.',
    },
  },
};

/** Offers the camera and the library, or explains a refused permission. `picker` is `useImagePicker`'s result. */
const ImageSourceSheet = ({ picker, title = 'Add photo' }) => {
  if (!picker.sheet) {
    return null;
  }
  const deniedSource = SOURCES[picker.sheet.deniedSource];

  return (
    <BottomSheet title={title} onClose={picker.closeSheet}>
      <ScrollContent>
        {deniedSource && (
          <EmptyState
            icon={deniedSource.icon}
            {...deniedSource.denial}
            action={{ label: 'Open Settings', onPress: picker.openSettings }}
          />
        )}
        <RowGroup>
          {Object.entries(SOURCES)
            .filter(([, source]) => source !== deniedSource)
            .map(([name, { label, icon }]) => (
              <ListRow
                key={name}
                label={label}
                title={label}
                leading={<IconTile icon={icon} />}
                onPress={() => picker.pickImage(name)}
              />
            ))}
        </RowGroup>
      </ScrollContent>
    </BottomSheet>
  );
};

export default ImageSourceSheet;
