export const photos = {
  library: 'Choose photos',
  camera: 'Take a photo',
  numbered: 'Photo {{number}}',
  remove: 'Remove photo {{number}}',
  uploading: 'Uploading…',
  retry: 'Upload again',
  discard: 'Do not upload this photo',
  reload: 'The photo did not load. Try again',
  full: 'The limit is {{max}}. Remove a photo to add another.',
  errors: {
    not_a_photo: 'This file is not a photo. Choose a JPEG, PNG or WebP.',
    photo_too_many_pixels: 'This photo is over 50 megapixels. Choose a smaller one.',
    photo_access_denied: 'Allow access to the camera and photos in your phone’s settings.',
    camera_unavailable: 'The camera is unavailable. Choose a saved photo instead.',
    photo_picker_failed: 'Could not get the photo. Try again or choose another.',
    photos_left_out: 'There was no room for all of them, so only the first were added.',
  },
};
