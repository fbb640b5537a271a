/** Returns the `localUri` of a photo: its file name, relative to the user's photo directory. */
export function getPhotoName(photoId) {
  return `${photoId}.jpg`;
}

/** Returns the file name of a photo's thumbnail, which outlives the full-size local file. */
export function getThumbnailName(photoId) {
  return `${photoId}.thumbnail.jpg`;
}
