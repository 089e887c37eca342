export const photoErrors = {
  photo_too_many_pixels: 413,
  not_a_photo: 422,
} as const;
