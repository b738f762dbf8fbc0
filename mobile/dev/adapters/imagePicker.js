/** The browser's file chooser stands in for both the camera and the library. */
export const imagePicker = {
  pickImage: () =>
    new Promise(resolve => {
      const input = Object.assign(document.createElement('input'), {
        type: 'file',
        accept: 'image/*',
        onchange: () => resolve(URL.createObjectURL(input.files[0])),
        oncancel: () => resolve(null),
      });
      input.click();
    }),
};
